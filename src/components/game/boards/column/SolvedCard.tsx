import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {Size} from '../../../../types/geometry';
import {Icon} from '../../../common/Icon';
import {Typography} from '../../../common/Typography';
import {PanelCard} from './PanelCard';

interface SolvedCardProps extends Size {
  isHorizontal: boolean;
}

export function SolvedCard({width, height, isHorizontal}: SolvedCardProps) {
  const {translate} = useMessages();
  const iconSize = isHorizontal ? height * 0.8 : Math.min(width, height) / 2;
  const textSize = iconSize * (isHorizontal ? 0.5 : 0.32);
  return (
    <PanelCard
      tone="right"
      width={isHorizontal ? width / 2 : width}
      textSize={textSize}
      isHorizontal={isHorizontal}
      style={isHorizontal && {height}}>
      <Icon
        name="check"
        size={iconSize}
        color={COLORS.greenDark}
        strokeWidth={3.2}
      />
      <Typography size={textSize} color={COLORS.greenDark}>
        {translate('column.guide.solved')}
      </Typography>
    </PanelCard>
  );
}
