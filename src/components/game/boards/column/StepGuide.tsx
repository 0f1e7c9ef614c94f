import {memo} from 'react';
import {COLORS} from '../../../../config/tokens';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {Typography} from '../../../common/Typography';
import {SideCard} from './SideCard';

interface StepGuideProps {
  location: string;
  action: string;
  task: string;
  note: string;
  width: number;
  maxHeight: number;
}

/** Tells the child what the cell under the cursor asks for. */
export const StepGuide = memo(function CursorGuide({
  location,
  action,
  task,
  note,
  width,
  maxHeight,
}: StepGuideProps) {
  useAnnouncement([location, action, task, note].filter(Boolean).join('. '));
  const isCompact = maxHeight < width * 1.15;
  const textSize = width * 0.1;
  return (
    <SideCard
      testID="step-guide"
      aria-live="polite"
      tone="lilac"
      width={width}
      style={{minHeight: Math.min(maxHeight, width * 1.15)}}>
      {!isCompact && (
        <Typography size={textSize} align="center" color={COLORS.tealDark}>
          {location}
        </Typography>
      )}
      <Typography
        size={textSize * 1.05}
        align="center"
        color={COLORS.primaryDark}>
        {action}
      </Typography>
      {task !== '' && (
        <Typography
          size={width * Math.min(0.22, 1.45 / task.length)}
          align="center"
          color={COLORS.blueDark}>
          {task}
        </Typography>
      )}
      {note !== '' && (
        <Typography size={textSize} align="center" isBold={false}>
          {note}
        </Typography>
      )}
    </SideCard>
  );
});
