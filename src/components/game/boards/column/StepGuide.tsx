import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import type {Size} from '../../../../types/geometry';
import {Typography} from '../../../common/Typography';
import {PanelCard} from './PanelCard';

const MIN_TEXT_SIZE = 11;

/** The height of the vertical card with all its lines, in multiples of the text size. */
const FULL_HEIGHT_EMS = 12;

interface StepGuideProps extends Size {
  /** Announced to screen readers in place of `location`. */
  cellLabel: string;
  location: string;
  action: string;
  task: string;
  note: string;
  isHorizontal: boolean;
}

/** Tells the child what the cell under the cursor asks for. */
export const StepGuide = memo(function CursorGuide({
  cellLabel,
  location,
  action,
  task,
  note,
  width,
  height,
  isHorizontal,
}: StepGuideProps) {
  useAnnouncement([cellLabel, action, task, note].filter(Boolean).join('. '));
  const textSize = Math.max(
    MIN_TEXT_SIZE,
    isHorizontal
      ? Math.min(width / 31, height / 3.6)
      : Math.min(width / 10, height / FULL_HEIGHT_EMS),
  );
  const fullHeight = Math.floor(textSize * FULL_HEIGHT_EMS);
  const hasTitle = isHorizontal || height >= fullHeight || note === '';
  return (
    <PanelCard
      testID="step-guide"
      aria-live="polite"
      tone="lilac"
      width={width}
      textSize={textSize}
      isHorizontal={isHorizontal}
      style={{minHeight: Math.min(height, fullHeight)}}>
      {hasTitle && (
        <View>
          <Typography size={textSize} align="center" color={COLORS.tealDark}>
            {location}
          </Typography>
          <Typography size={textSize} align="center" color={COLORS.primaryDark}>
            {action}
          </Typography>
        </View>
      )}
      {task !== '' && (
        <Typography
          size={textSize * Math.min(2.1, 14.5 / task.length)}
          align="center"
          color={COLORS.blueDark}>
          {task}
        </Typography>
      )}
      {note !== '' && (
        <Typography
          size={textSize}
          align="center"
          isBold={false}
          style={
            isHorizontal ? styles.shrinkable : {paddingHorizontal: textSize / 4}
          }>
          {note}
        </Typography>
      )}
    </PanelCard>
  );
});

const styles = StyleSheet.create({
  shrinkable: {flexShrink: 1},
});
