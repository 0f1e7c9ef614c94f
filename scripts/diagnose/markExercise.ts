import type {ColumnOperator} from '../../src/types/games/column';
import {InputError} from './InputError';
import {markCalculation} from './markCalculation';
import {markComparison} from './markComparison';
import type {MarkedAnswer} from './markedAnswer';
import {markFractionSum} from './markFractionSum';

// In order of precedence: "/" divides only where no other sign makes it a fraction bar.
const OPERATOR_PATTERNS: [ColumnOperator | 'compare', RegExp][] = [
  ['compare', /[?;□☐]/],
  ['add', /\+/],
  ['subtract', /[-−–—‐]/],
  ['multiply', /[x*×·⋅∙•χ]/],
  ['divide', /[:÷]/],
  ['divide', /\//],
];

/** Unifies case, spacing and the look-alike characters that word processors insert. */
function normalizeText(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Cf}€]/gu, '')
    .replace(/[⁄∕]/g, '/')
    .replace(/\s+/g, ' ')
    .replace(/ ?([/=:]) ?/g, '$1')
    .trim();
}

export function markExercise(question: string, answer: string): MarkedAnswer {
  const expression = normalizeText(question).replace(/[=][?;□☐_.]*$/, '');
  const [operator, pattern] =
    OPERATOR_PATTERNS.find(([, candidate]) => candidate.test(expression)) ?? [];
  const operands = pattern
    ? expression.split(pattern).map(text => text.trim())
    : [];
  if (!operator || operands.length !== 2 || operands.includes('')) {
    throw new InputError(
      `The question "${question}" is not two numbers with one of + - × : ? between them.`,
    );
  }
  const answerText = normalizeText(answer);
  if (operator === 'compare') {
    return markComparison(operands, answerText);
  }
  if (!operands.some(operand => operand.includes('/'))) {
    return markCalculation(operator, operands, answerText);
  }
  if (operator !== 'add' && operator !== 'subtract') {
    throw new InputError('Fractions are only added, subtracted and compared.');
  }
  return markFractionSum(operator, operands, answerText);
}
