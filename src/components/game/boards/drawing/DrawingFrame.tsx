import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, type PanGesture} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import {useMessages} from '../../../../hooks/useMessages';
import {Icon} from '../../../common/Icon';
import {IconButton} from '../../../common/IconButton';
import {getToneStyle} from '../../../common/toneStyle';
import type {GridLayout} from './gridLayout';

interface DrawingFrameProps {
  layout: GridLayout;
  gesture: PanGesture;
  canUndo: boolean;
  canClear: boolean;
  isLocked: boolean;
  isSolved: boolean;
  /** The board's own tools, which precede undo and clear. */
  tools?: ReactNode;
  /** The layers of the grid. */
  children: ReactNode;
  onUndo(): void;
  onClear(): void;
}

/** A grid that takes strokes, with its tools. */
export function DrawingFrame({
  layout: {gridSize, cellSize, toolSize, toolPosition, gap},
  gesture,
  canUndo,
  canClear,
  isLocked,
  isSolved,
  tools,
  children,
  onUndo,
  onClear,
}: DrawingFrameProps) {
  const {translate} = useMessages();
  const handleClear = useLatestCallback(onClear);
  const gridStyle = {
    width: gridSize.width * cellSize,
    height: gridSize.height * cellSize,
  };
  const tickStyle = {width: toolSize, height: toolSize, borderRadius: toolSize};
  return (
    <View
      style={[styles.centered, toolPosition === 'beside' && styles.row, {gap}]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={gridStyle}>
          {children}
        </View>
      </GestureDetector>
      {toolPosition !== 'none' && (
        <View
          style={[
            styles.centered,
            toolPosition === 'below' && styles.row,
            {gap},
          ]}>
          {tools}
          <IconButton
            activation="everyTap"
            testID="undo"
            icon="undo"
            tone="lilac"
            size={toolSize}
            label={translate('common.undo')}
            disabled={isLocked || !canUndo}
            onPress={onUndo}
          />
          {isSolved ? (
            <View style={[styles.centered, getToneStyle('green'), tickStyle]}>
              <Icon name="check" size={toolSize * 0.6} strokeWidth={3.2} />
            </View>
          ) : (
            <IconButton
              activation="everyTap"
              testID="clear"
              icon="trash"
              tone="lilac"
              size={toolSize}
              label={translate('keys.erase')}
              disabled={isLocked || !canClear}
              onPress={handleClear}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  centered: {alignItems: 'center', justifyContent: 'center'},
});
