import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {TileKind} from '../../../../types/games/tiling';
import type {Rectangle} from '../../../../types/geometry';
import {clampNumber} from '../../../../utils/numbers';
import {getFrameStyle} from '../../../common/frameStyle';
import {Typography} from '../../../common/Typography';
import {TapArea} from '../drag/TapArea';
import {describeTile} from './describeTiles';

interface TileStackProps extends TileKind {
  stackIndex: number;
  frame: Rectangle;
  turns: number;
  tileCount: number;
  isSelected: boolean;
  onPress(stackIndex: number): void;
}

/** The button and the counter over one stack of the tray. */
export const TileStack = memo(function StackButton({
  stackIndex,
  frame,
  tileCount,
  isSelected,
  onPress,
  ...tile
}: TileStackProps) {
  const {translate} = useMessages();
  const size = clampNumber(Math.min(frame.width, frame.height) * 0.26, 18, 32);
  const counterFrame = {
    x: frame.x + frame.width - size,
    y: frame.y,
    width: size,
    height: size,
  };
  return (
    <>
      {tileCount > 1 && (
        <View
          aria-hidden
          style={[
            styles.counter,
            getFrameStyle(counterFrame),
            {borderRadius: size / 2},
          ]}>
          <Typography size={size * 0.66} color={COLORS.white}>
            {tileCount}
          </Typography>
        </View>
      )}
      <TapArea
        testID="tile-stack"
        frame={frame}
        label={translate('tiling.labels.stack', {
          tile: describeTile(tile, translate),
          count: tileCount,
        })}
        isSelected={isSelected}
        actsOnTouchStart={!isSelected}
        onPress={() => onPress(stackIndex)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  counter: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.primaryDark,
  },
});
