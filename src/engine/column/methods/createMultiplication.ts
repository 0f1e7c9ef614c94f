import type {Calculation} from '../../../types/games/column';
import type {
  GridSymbol,
  MethodStep,
  RowSize,
  WrittenMethod,
} from '../../../types/writtenMethod';
import {
  createCells,
  createHeadings,
  createPrintedCells,
  createUnderline,
  listCellIds,
  listColumnOperands,
  MAX_INTEGER_DIGITS,
  type RowSpec,
} from './cells';
import {createCarryRow} from './createCarryRow';

const PARTIAL_NAMES = ['partial0', 'partial1', 'partial2'] as const;

/** Headings, carries, multiplicand and multiplier. */
const OPERAND_ROW_SIZES: RowSize[] = ['half', 'half', 'full', 'full'];
const CARRY_ROW_INDEX = 1;
const TOP_ROW_INDEX = 2;
const BOTTOM_ROW_INDEX = 3;

function createOperands({left, right}: Calculation) {
  const topCells = createPrintedCells(
    {name: 'top', rowIndex: TOP_ROW_INDEX},
    left,
  );
  const bottomCells = createPrintedCells(
    {name: 'bottom', rowIndex: BOTTOM_ROW_INDEX},
    right,
  );
  const signOffset = Math.max(topCells.length, bottomCells.length);
  const resultLength = Math.min(
    topCells.length + bottomCells.length,
    MAX_INTEGER_DIGITS,
  );
  const symbols: GridSymbol[] = [
    ...createHeadings(resultLength),
    {
      kind: 'sign',
      operator: 'multiply',
      rowIndex: BOTTOM_ROW_INDEX,
      columnIndex: -signOffset,
    },
    createUnderline(BOTTOM_ROW_INDEX, Math.max(resultLength, signOffset + 1)),
  ];
  return {left, topCells, bottomCells, resultLength, symbols};
}

type Operands = ReturnType<typeof createOperands>;

/** Creates the product of the multiplicand and the multiplier's digit at `exponent`. */
function createProductRow(
  {left, topCells, bottomCells, resultLength}: Operands,
  row: RowSpec,
  exponent: number,
) {
  const factorCell = bottomCells[exponent];
  return createCarryRow({
    ...row,
    columnIndex: -exponent,
    exponent,
    task: {operator: 'multiply', operands: [left, factorCell.digit]},
    cellCount: Math.min(topCells.length + 1, resultLength - exponent),
    carryRowIndex: CARRY_ROW_INDEX,
    listOperandIds: index =>
      index < topCells.length ? [[factorCell.id], [topCells[index].id]] : [],
  });
}

function createPartialProduct(
  operands: Operands,
  rowIndex: number,
  exponent: number,
) {
  const name = PARTIAL_NAMES[exponent];
  const {field, steps} = createProductRow(operands, {name, rowIndex}, exponent);
  const {id: factorId, digit: factor} = operands.bottomCells[exponent];
  const values = {left: operands.left, right: factor * 10 ** exponent};
  const openingStep: MethodStep = {
    caption: {key: `column.steps.${name}`, values},
    cellId: field.cells[0].id,
    sourceIds: [...listCellIds(operands.topCells), factorId],
    writes: {},
  };
  const zeroRowStep: MethodStep = {
    ...openingStep,
    caption: {key: 'column.steps.zeroRow', values},
    writes: Object.assign({}, ...steps.map(step => step.writes)),
  };
  return {
    field,
    steps: factor === 0 ? [zeroRowStep] : [openingStep, ...steps],
    value: values.left * values.right,
    zeroCells: createCells({name, id: `zero-${name}`, rowIndex}, exponent).map(
      cell => ({
        ...cell,
        digit: 0,
        isFaint: true,
      }),
    ),
  };
}

function createShortMultiplication(operands: Operands): WrittenMethod {
  const {field, steps} = createProductRow(
    operands,
    {name: 'result', rowIndex: BOTTOM_ROW_INDEX + 1},
    0,
  );
  return {
    rowSizes: [...OPERAND_ROW_SIZES, 'full'],
    printedCells: [...operands.topCells, ...operands.bottomCells],
    fields: [field],
    steps,
    symbols: operands.symbols,
  };
}

function createLongMultiplication(operands: Operands): WrittenMethod {
  const {topCells, bottomCells, resultLength, symbols} = operands;
  const sumCarryRowIndex = BOTTOM_ROW_INDEX + 1;
  const lastPartialRowIndex = sumCarryRowIndex + bottomCells.length;
  const partials = bottomCells.map((_, exponent) =>
    createPartialProduct(operands, sumCarryRowIndex + 1 + exponent, exponent),
  );
  const partialCells = partials.flatMap(({field, zeroCells}) => [
    ...field.cells,
    ...zeroCells,
  ]);
  const sum = createCarryRow({
    name: 'result',
    rowIndex: lastPartialRowIndex + 1,
    task: {operator: 'add', operands: partials.map(({value}) => value)},
    cellCount: resultLength,
    carryRowIndex: sumCarryRowIndex,
    listOperandIds: index => listColumnOperands(partialCells, -index),
  });
  return {
    rowSizes: [
      ...OPERAND_ROW_SIZES,
      'half',
      ...partials.map((): RowSize => 'full'),
      'full',
    ],
    printedCells: [
      ...topCells,
      ...bottomCells,
      ...partials.flatMap(({zeroCells}) => zeroCells),
    ],
    fields: [...partials.map(({field}) => field), sum.field],
    steps: [
      ...partials.flatMap(({steps}) => steps),
      {
        caption: {key: 'column.steps.addPartials'},
        cellId: sum.field.cells[0].id,
        sourceIds: listCellIds(partialCells),
        writes: {},
      },
      ...sum.steps,
    ],
    symbols: [
      ...symbols,
      {
        kind: 'sign',
        operator: 'add',
        rowIndex: lastPartialRowIndex,
        columnIndex: -resultLength,
      },
      createUnderline(lastPartialRowIndex, resultLength + 1),
    ],
  };
}

export function createMultiplication(calculation: Calculation): WrittenMethod {
  const operands = createOperands(calculation);
  return calculation.right < 10
    ? createShortMultiplication(operands)
    : createLongMultiplication(operands);
}
