import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {COLORS} from '../../config/tokens';
import {Deferred} from '../common/Deferred';

const CELL_SIZE = 24;

// Every path is relative to the top left corner of its cell.
const CELL_PATH =
  'm6 1h12a5 5 0 015 5v12a5 5 0 01-5 5h-12a5 5 0 01-5-5v-12a5 5 0 015-5z';
const STAR_PATH =
  'l1.1 2.3 2.5.4-1.8 1.8.4 2.5-2.2-1.2-2.2 1.2.4-2.5-1.8-1.8 2.5-.4z';

const APPEARANCE_BY_STATUS = {
  inactive: {fill: COLORS.disabled, symbolColor: COLORS.inkMuted, symbols: []},
  open: {
    fill: COLORS.primaryTint,
    symbolColor: COLORS.primary,
    symbols: ['m9.5 8v8l6.5-4z'],
  },
  warning: {
    fill: COLORS.gold,
    symbolColor: COLORS.ink,
    symbols: ['m11.2 6h1.6l-.3 7h-1z', 'm11.3 16.5h1.4v1.4h-1.4z'],
  },
  improving: {
    fill: COLORS.blueTint,
    symbolColor: COLORS.blueDark,
    symbols: ['m12 7.5l4.5 8h-9z'],
  },
  known: {
    fill: COLORS.greenTint,
    symbolColor: COLORS.greenDark,
    symbols: ['m6.5 12.5l4 4.5 7.5-9.5-7.5 8z'],
  },
  oneStar: {
    fill: COLORS.greenTint,
    symbolColor: COLORS.greenDark,
    symbols: [`m12 8.3${STAR_PATH}`],
  },
  twoStars: {
    fill: COLORS.green,
    symbolColor: COLORS.ink,
    symbols: [`m7.3 8.3${STAR_PATH}`, `m16.7 8.3${STAR_PATH}`],
  },
  threeStars: {
    fill: COLORS.greenDark,
    symbolColor: COLORS.goldLight,
    symbols: [
      `m12 3.5${STAR_PATH}`,
      `m7.3 12${STAR_PATH}`,
      `m16.7 12${STAR_PATH}`,
    ],
  },
};

export type CellStatus = keyof typeof APPEARANCE_BY_STATUS;

function createPath(
  rows: CellStatus[][],
  status: CellStatus,
  shapes: string[],
): string {
  return rows
    .flatMap((row, rowIndex) =>
      row.flatMap((cellStatus, columnIndex) =>
        cellStatus === status
          ? shapes.map(
              shape =>
                `M${columnIndex * CELL_SIZE} ${rowIndex * CELL_SIZE}${shape}`,
            )
          : [],
      ),
    )
    .join('');
}

interface StatusGridProps {
  rows: CellStatus[][];
  /** Defaults to the parent's width. */
  width?: number;
}

/** Two paths per status, however many cells there are. */
function StatusSymbols({rows}: Pick<StatusGridProps, 'rows'>) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${rows[0].length * CELL_SIZE} ${rows.length * CELL_SIZE}`}>
      {[...new Set(rows.flat())].map(status => {
        const {fill, symbolColor, symbols} = APPEARANCE_BY_STATUS[status];
        return (
          <G key={status}>
            <Path d={createPath(rows, status, [CELL_PATH])} fill={fill} />
            {symbols.length > 0 && (
              <Path
                d={createPath(rows, status, symbols)}
                fill={symbolColor}
                stroke={symbolColor}
                strokeWidth={1.4}
                strokeLinejoin="round"
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

export function StatusGrid({rows, width}: StatusGridProps) {
  return (
    <View
      aria-hidden
      style={{
        width: width ?? '100%',
        aspectRatio: rows[0].length / rows.length,
      }}>
      <Deferred>
        <StatusSymbols rows={rows} />
      </Deferred>
    </View>
  );
}
