export interface WorkingRow {
  /** The prefix of the row's cell ids. */
  rowId: string;
  /** The digit keys to press, in order. */
  keys: string;
}

function reverseDigits(value: number): string {
  return [...String(value)].reverse().join('');
}

function listProductRows(left: number, right: number): WorkingRow[] {
  const partialRows = [...reverseDigits(right)].map((digit, index) => ({
    rowId: `partial${index}`,
    keys: reverseDigits(left * Number(digit)),
  }));
  const resultRow = {rowId: 'result', keys: reverseDigits(left * right)};
  return right < 10 ? [resultRow] : [...partialRows, resultRow];
}

function listDivisionRows(dividend: number, divisor: number): WorkingRow[] {
  const dividendText = String(dividend);
  const quotientText = String(Math.floor(dividend / divisor));
  return [...quotientText].flatMap((digit, index) => {
    const usedLength = dividendText.length - quotientText.length + index + 1;
    const product = Number(digit) * divisor;
    const remainder = Number(dividendText.slice(0, usedLength)) % divisor;
    return [
      {rowId: `quotient${index}`, keys: digit},
      {
        rowId: `product${index}`,
        keys: divisor < 10 ? String(product) : reverseDigits(product),
      },
      {rowId: `remainder${index}`, keys: reverseDigits(remainder)},
      {rowId: `broughtDown${index}`, keys: dividendText.charAt(usedLength)},
    ].filter(row => row.keys !== '');
  });
}

/** Lists what a child types for an integer calculation, with no help from the engine. */
export function listWorkingRows(
  left: number,
  sign: string,
  right: number,
): WorkingRow[] {
  switch (sign) {
    case '+':
      return [{rowId: 'result', keys: reverseDigits(left + right)}];
    case '−':
      return [{rowId: 'result', keys: reverseDigits(left - right)}];
    case '×':
      return listProductRows(left, right);
    default:
      return listDivisionRows(left, right);
  }
}
