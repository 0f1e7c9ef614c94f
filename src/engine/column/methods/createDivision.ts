import type {Calculation, CellDigits} from '../../../types/games/column';
import type {
  GridSymbol,
  MethodStep,
  RowSize,
  WrittenMethod,
} from '../../../types/writtenMethod';
import {createRange} from '../../../utils/numbers';
import {traceDivision} from '../arithmetic';
import {countDigits} from '../digits';
import {createPrintedCells, listCellIds} from './cells';
import {createDivisionCycle} from './createDivisionCycle';

export function createDivision({left, right}: Calculation): WrittenMethod {
  const dividendCells = createPrintedCells(
    {name: 'dividend', rowIndex: 0},
    left,
  );
  const divisorCells = createPrintedCells(
    {name: 'divisor', rowIndex: 0, columnIndex: countDigits(right)},
    right,
  );
  const divisorIds = listCellIds(divisorCells);
  const traces = traceDivision(left, right);
  const firstMarkedIds = listCellIds(dividendCells.slice(traces[0].exponent));

  let partialDividendIds = firstMarkedIds;
  const cycles = traces.map((trace, cycleIndex) => {
    const cycle = createDivisionCycle(trace, {
      cycleIndex,
      divisor: right,
      divisorIds,
      dividendCells,
      partialDividendIds,
    });
    partialDividendIds = cycle.nextDividendIds;
    return cycle;
  });
  const fields = cycles.flatMap(cycle => cycle.fields);

  const markingStep: MethodStep = {
    caption: {
      key: `column.steps.${left < right ? 'markAll' : 'mark'}`,
      values: {partialDividend: traces[0].partialDividend, divisor: right},
    },
    cellId: fields[0].cells[0].id,
    sourceIds: firstMarkedIds,
    writes: {tonos: 1},
  };

  function listTonosMarks(digits: CellDigits): GridSymbol[] {
    const hasStarted = Object.keys(digits).length > 0;
    const broughtDownIds = fields
      .filter(
        ({name, cells}) => name === 'broughtDown' && cells[0].id in digits,
      )
      .flatMap(({cells}) => cells[0].operandIds[0]);
    const markedIds = hasStarted ? [...firstMarkedIds, ...broughtDownIds] : [];
    return dividendCells
      .filter(({id}) => markedIds.includes(id))
      .map(({rowIndex, columnIndex}) => ({
        kind: 'tonos',
        rowIndex,
        columnIndex,
      }));
  }

  const rowCount = 2 * cycles.length + 1;
  const maxQuotientLength = dividendCells.length - divisorCells.length + 1;
  return {
    rowSizes: createRange(rowCount).map((): RowSize => 'full'),
    printedCells: [...dividendCells, ...divisorCells],
    fields,
    steps: [markingStep, ...cycles.flatMap(cycle => cycle.steps)],
    symbols: [
      {kind: 'divider', rowIndex: 0, columnIndex: 1, rowCount},
      {
        kind: 'underline',
        rowIndex: 0,
        columnIndex: 1,
        columnCount: Math.max(maxQuotientLength, divisorCells.length),
      },
      ...cycles.flatMap(cycle => cycle.symbols),
    ],
    listAnnotations: listTonosMarks,
  };
}
