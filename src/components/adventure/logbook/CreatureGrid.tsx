import {StyleSheet, View} from 'react-native';
import {useHasPainted} from '../../../hooks/useHasPainted';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useMetrics} from '../../../hooks/useMetrics';
import type {Size} from '../../../types/geometry';
import type {UnitProgress} from '../../../types/save';
import type {UnitId} from '../../../types/unit';
import {CreatureSticker} from './CreatureSticker';

function computeCellSize(gridSize: Size, cellCount: number, gap: number): Size {
  const columnCount =
    gridSize.width > gridSize.height ? Math.ceil(cellCount / 2) : 2;
  const rowCount = Math.ceil(cellCount / columnCount);
  // A measured size may be rounded up, so one point is spared to keep a row from wrapping.
  return {
    width: Math.floor((gridSize.width - 1 + gap) / columnCount - gap),
    height: Math.floor((gridSize.height - 1 + gap) / rowCount - gap),
  };
}

interface CreatureGridProps {
  units: UnitProgress[];
  selectedUnitId: UnitId;
  onSelect(unitId: UnitId): void;
}

export function CreatureGrid({
  units,
  selectedUnitId,
  onSelect,
}: CreatureGridProps) {
  const {spacing} = useMetrics();
  const [size, measureProps] = useMeasuredSize();
  const hasPainted = useHasPainted();
  return (
    <View style={styles.area} {...measureProps}>
      {size && hasPainted && (
        <View
          role="radiogroup"
          style={[StyleSheet.absoluteFill, styles.grid, {gap: spacing}]}>
          {units.map(unit => (
            <CreatureSticker
              key={unit.unitId}
              unit={unit}
              {...computeCellSize(size, units.length, spacing)}
              isSelected={unit.unitId === selectedUnitId}
              onSelect={onSelect}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, minHeight: 150},
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
