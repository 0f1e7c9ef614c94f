import {useMemo} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {useMessages} from '../../../../hooks/useMessages';
import type {WrittenMethod} from '../../../../types/writtenMethod';
import {clampNumber} from '../../../../utils/numbers';
import {AutoScrollView} from './AutoScrollView';
import {CursorPencil} from './CursorPencil';
import {DigitCell} from './DigitCell';
import {findNearestCell, fitGrid} from './gridGeometry';
import type {GridState} from './gridState';
import {SymbolView} from './SymbolView';

interface WorkingGridProps {
  method: WrittenMethod;
  state: GridState;
  width: number;
  height: number;
  /** A grid that would need lower rows than this scrolls instead. */
  minRowHeight: number;
  /** Must keep its identity between renders, or every cell re-renders. */
  onSelectCell?(cellId: string): void;
}

export function WorkingGrid({
  method,
  state,
  width,
  height,
  minRowHeight,
  onSelectCell,
}: WorkingGridProps) {
  const {translate} = useMessages();
  const geometry = useMemo(
    () => fitGrid(method, {width, height}, minRowHeight),
    [method, width, height, minRowHeight],
  );

  // Cells that are too small to be buttons pass their touches to the grid.
  function handleTouch({nativeEvent}: GestureResponderEvent) {
    const point = {x: nativeEvent.locationX, y: nativeEvent.locationY};
    const nearest = findNearestCell(
      geometry,
      state.cells.map(({cell}) => cell),
      point,
    );
    if (nearest) {
      onSelectCell?.(nearest.id);
    }
  }

  const emptyCursorCell = state.cells.find(
    ({cell, digit}) => cell.id === state.cursorId && digit === undefined,
  )?.cell;
  const grid = (
    <View
      role="group"
      aria-label={translate('column.working')}
      onStartShouldSetResponder={() => onSelectCell !== undefined}
      onResponderRelease={handleTouch}
      style={{width: geometry.width, height: geometry.height}}>
      {state.cells.map(({cell, digit, tone, isInput}) => (
        <DigitCell
          key={cell.id}
          cell={cell}
          geometry={geometry}
          digit={digit}
          tone={tone}
          hasCursor={cell.id === state.cursorId}
          hasTick={cell.id === state.tickedId}
          onSelect={isInput ? onSelectCell : undefined}
        />
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.symbols]}>
        {state.symbols.map(symbol => (
          <SymbolView
            key={`${symbol.kind} ${symbol.rowIndex} ${symbol.columnIndex}`}
            geometry={geometry}
            {...symbol}
          />
        ))}
      </View>
      {emptyCursorCell && (
        <CursorPencil cell={emptyCursorCell} geometry={geometry} />
      )}
    </View>
  );
  if (geometry.height <= height) {
    return grid;
  }
  const focusBottom =
    geometry.rowOffsets[state.focusRowIndex + 1] + geometry.rowHeight / 2;
  return (
    <AutoScrollView
      height={height}
      offsetY={clampNumber(focusBottom - height, 0, geometry.height - height)}>
      {grid}
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  symbols: {pointerEvents: 'none'},
});
