import type {FinalAnswer} from '../../../types/games/column';
import {joinDigits, traceColumns, traceDivision} from '../arithmetic';
import type {FaultyAnswer} from './faultyAnswer';

function divideEachDigit(dividend: number, divisor: number): FinalAnswer {
  const traces = traceColumns([dividend], ({digits: [digit]}) => ({
    digit: Math.floor(digit / divisor),
    carryOut: 0,
  }));
  return {value: joinDigits(traces), remainder: (dividend % 10) % divisor};
}

function divideFromRight(dividend: number, divisor: number): FinalAnswer {
  const traces = traceColumns([dividend], ({digits: [digit], carryIn}) => {
    const partialDividend = carryIn * 10 + digit;
    return {
      digit: Math.floor(partialDividend / divisor),
      carryOut: partialDividend % divisor,
    };
  });
  return {
    value: joinDigits(traces),
    remainder: traces[traces.length - 1].carryOut,
  };
}

export function listDivisionFaults(
  dividend: number,
  divisor: number,
): FaultyAnswer[] {
  const cycles = traceDivision(dividend, divisor);
  if (cycles.length === 1) {
    return [];
  }
  const quotient = cycles.map(cycle => cycle.quotientDigit).join('');
  const truncatedQuotient = Number(quotient.slice(0, -1));
  const remainder = dividend % divisor;
  const familyHintKey = 'hints.column.quotientDigits';
  const faults: FaultyAnswer[] = [];

  if (quotient.endsWith('0')) {
    faults.push({
      mistakeId: 'ldiv-final-zero',
      value: truncatedQuotient,
      remainder,
      familyHintKey,
    });
  }
  faults.push(
    {
      mistakeId: 'ldiv-middle-zero',
      value: Number(quotient.replace(/0(?=\d)/g, '')),
      remainder,
      familyHintKey,
    },
    {
      mistakeId: 'ldiv-stops-early',
      value: truncatedQuotient,
      remainder: cycles[cycles.length - 2].remainder,
      familyHintKey,
    },
  );
  cycles.forEach(({quotientDigit}, index) => {
    if (quotientDigit > 1) {
      const splitDigit = `${quotientDigit - 1}1`;
      const value = Number(
        quotient.slice(0, index) + splitDigit + quotient.slice(index + 1),
      );
      faults.push({mistakeId: 'ldiv-extra-digit', value, remainder});
    }
  });
  if (divisor < 10) {
    faults.push(
      {mistakeId: 'ldiv-digitwise', ...divideEachDigit(dividend, divisor)},
      {mistakeId: 'ldiv-right-to-left', ...divideFromRight(dividend, divisor)},
    );
  }
  return faults;
}
