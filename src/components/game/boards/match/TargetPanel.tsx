import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import type {Quantity} from '../../../../types/games/match';
import {getFrameStyle} from '../../../common/frameStyle';
import {Typography} from '../../../common/Typography';
import {getCardRadius} from '../drag/CardFace';
import {Firefly} from './Firefly';
import type {MatchLayout} from './matchLayout';
import {QuantityView} from './QuantityView';
import {TARGET_APPEARANCE, type TargetState} from './targetAppearance';

const PANEL_BORDER_WIDTH = 2;

interface TargetPanelProps extends TargetState {
  target: Quantity;
  targetIndex: number;
  layout: MatchLayout;
}

/** The left side of one equation and its equals sign. The firefly lights up for any card. */
export const TargetPanel = memo(function EquationPanel({
  target,
  targetIndex,
  layout: {gap, cardSize, slotZones},
  appearance,
  hasCard,
}: TargetPanelProps) {
  const {frame, center} = slotZones[targetIndex];
  const {fill, border} = TARGET_APPEARANCE[appearance];
  const signWidth = cardSize.width * 0.26;
  const pictureSize = {
    width: frame.width - cardSize.width - signWidth - 2 * gap,
    height: frame.height - 3 * gap,
  };
  const fireflySize = Math.min(
    cardSize.width * 0.5,
    (frame.height - cardSize.height) * 0.6,
  );
  const panelStyle = {
    backgroundColor: fill,
    borderColor: border,
    borderRadius: getCardRadius(cardSize),
    paddingLeft: gap - PANEL_BORDER_WIDTH,
  };
  return (
    <>
      <View style={[styles.panel, getFrameStyle(frame), panelStyle]}>
        <View style={[styles.picture, pictureSize]}>
          <QuantityView quantity={target} {...pictureSize} />
        </View>
        <Typography
          size={signWidth}
          align="center"
          color={COLORS.tealDark}
          style={{width: signWidth}}>
          =
        </Typography>
      </View>
      <Firefly
        x={center.x}
        y={center.y - cardSize.height / 2 - fireflySize * 0.3}
        size={fireflySize}
        isLit={hasCard}
      />
    </>
  );
});

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: PANEL_BORDER_WIDTH,
  },
  picture: {alignItems: 'center', justifyContent: 'center'},
});
