import {StyleSheet, View} from 'react-native';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {traceCircles, traceEllipse, traceStar} from '../drawing/paths';
import {composeDrawing, drawFill, drawLine, drawSolid} from '../drawing/shapes';
import {Flame} from './Flame';
import {Glow} from './Glow';
import {PALETTE} from './palette';
import {drawRocks} from './rocks';

const TENT = composeDrawing(
  drawFill(traceEllipse(268, 228, 130, 12), PALETTE.outline, 0.3),
  drawLine('M232 62L232 20M330 76L394 228', 3),
  drawSolid('M232 20L268 30L232 42Z', PALETTE.coral, 3),
  drawSolid(
    'M232 58Q284 76 330 74Q346 160 382 220L316 228Z',
    PALETTE.tealShade,
    3,
  ),
  drawSolid('M232 58Q206 160 148 228L316 228Q258 160 232 58Z', PALETTE.teal, 3),
  drawSolid(
    'M232 110Q222 180 194 228L270 228Q242 180 232 110Z',
    PALETTE.gold,
    3,
  ),
  drawSolid(
    'M232 110Q222 180 194 228L184 204Q216 168 232 110ZM232 110Q242 180 270 228L280 204Q248 168 232 110Z',
    PALETTE.cream,
    3,
  ),
  drawSolid(traceStar(304, 130, 19), PALETTE.gold, 2.4),
  drawSolid('M316 176L342 172L350 196L324 201Z', PALETTE.coral, 2.4),
);

const HEARTH = composeDrawing(
  drawSolid(
    'M40 216L122 198L127 216L45 234ZM46 198L128 216L123 234L41 216Z',
    PALETTE.woodShade,
    3,
  ),
  drawSolid(traceCircles([43, 225, 10], [125, 225, 10]), PALETTE.wood, 3),
  drawRocks(
    [24, 236, 0.26],
    [144, 236, -0.26],
    [54, 239, 0.28],
    [114, 239, 0.28],
    [84, 239, -0.28],
  ),
);

interface CampfireProps {
  /** The width of the layout box, whose height is 0.625 of it. */
  width: number;
}

/** Where the friends rest before another try. */
export function Campfire({width}: CampfireProps) {
  const size = {width, height: width * 0.625};
  const flamePosition = {left: width * 0.08, top: width * 0.28};
  return (
    <View style={size}>
      <DrawingSvg drawing={TENT} viewBox="0 0 400 250" {...size} />
      <Glow
        center={{x: width * 0.21, y: width * 0.46}}
        size={width * 0.6}
        color={PALETTE.gold}
      />
      <View style={[styles.flame, flamePosition]}>
        <Flame size={width * 0.26} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <DrawingSvg drawing={HEARTH} viewBox="0 0 400 250" {...size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flame: {position: 'absolute'},
});
