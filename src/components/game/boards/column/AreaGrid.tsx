import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../../config/tokens';
import {listDigits} from '../../../../engine/column/digits';
import {useMessages} from '../../../../hooks/useMessages';
import {formatInteger} from '../../../../utils/notation';
import {Typography} from '../../../common/Typography';

const ROW_FILLS = [COLORS.goldTint, COLORS.pinkTint, COLORS.greenTint];
const HEADER_WIDTH_RATIO = 0.7;

/** Splits 213 into 200, 10 and 3, each with the id of its digit's cell. */
function listParts(value: number, rowName: 'top' | 'bottom') {
  return listDigits(value)
    .map((digit, exponent) => ({
      value: digit * 10 ** exponent,
      cellId: `${rowName}-${exponent}`,
    }))
    .filter(part => part.value > 0)
    .reverse();
}

interface AreaGridProps {
  left: number;
  right: number;
  /** The cells that the current step reads. The parts that they multiply are lit. */
  sourceIds: string[];
  width: number;
  height: number;
}

/** The product as a rectangle cut by place value (ελληνικός πολλαπλασιασμός). */
export function AreaGrid({
  left,
  right,
  sourceIds,
  width,
  height,
}: AreaGridProps) {
  const {language, translate} = useMessages();
  const columns = listParts(left, 'top');
  // Units first, as the partial products are written.
  const rows = listParts(right, 'bottom').reverse();
  const cellWidth = width / (columns.length + HEADER_WIDTH_RATIO);
  const cellHeight = Math.min(cellWidth, height / (rows.length + 1.3));
  const fontSize = Math.min(
    cellHeight * 0.45,
    (cellWidth * 1.4) /
      Math.max(3, formatInteger(left * right, language).length),
  );
  const headerStyle = {width: cellWidth * HEADER_WIDTH_RATIO};

  function renderNumber(value: number, color: string) {
    return (
      <Typography size={fontSize} color={color} align="center">
        {formatInteger(value, language)}
      </Typography>
    );
  }

  return (
    <View testID="area-grid" style={{width}}>
      <Typography
        size={Math.min(width, height) * 0.06}
        align="center"
        color={COLORS.inkMuted}
        style={{marginBottom: fontSize / 2}}>
        {translate('column.areaGrid')}
      </Typography>
      <View aria-hidden style={styles.row}>
        <Typography size={fontSize} align="center" style={headerStyle}>
          ×
        </Typography>
        {columns.map(column => (
          <View key={column.cellId} style={styles.flexible}>
            {renderNumber(column.value, COLORS.tealDark)}
          </View>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <View key={row.cellId} style={styles.row}>
          <View aria-hidden style={headerStyle}>
            {renderNumber(row.value, COLORS.tealDark)}
          </View>
          {columns.map(column => {
            const isLit =
              sourceIds.includes(row.cellId) &&
              sourceIds.includes(column.cellId);
            const product = row.value * column.value;
            return (
              <View
                key={column.cellId}
                accessible
                role="img"
                aria-label={`${column.value} × ${row.value} = ${product}`}
                style={[
                  styles.part,
                  {
                    height: cellHeight,
                    backgroundColor: isLit ? COLORS.blue : ROW_FILLS[rowIndex],
                  },
                ]}>
                {renderNumber(product, COLORS.ink)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  flexible: {flex: 1},
  part: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.inkMuted,
  },
});
