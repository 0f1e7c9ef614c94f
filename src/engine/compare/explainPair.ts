import type {FractionPair} from '../../types/games/compare';
import type {Message, VoiceKey} from '../../types/message';
import {
  compareFractions,
  compareWithHalf,
  countMissingPieces,
  formatFraction,
} from './fractions';

/** Depends only on how the pair is written, so it says nothing about the right sign. */
function selectMethod([left, right]: FractionPair) {
  if (left.denominator === 1 || right.denominator === 1) {
    return 'whole';
  }
  if (left.denominator === right.denominator) {
    return 'likeDenominators';
  }
  return left.numerator === right.numerator ? 'likeNumerators' : 'bars';
}

function selectReason(pair: FractionPair) {
  const method = selectMethod(pair);
  if (compareFractions(pair) === '=') {
    return method === 'whole' ? 'equalsWhole' : 'equivalent';
  }
  if (method === 'whole') {
    const isImproper = pair.some(fraction => countMissingPieces(fraction) < 0);
    return isImproper ? 'aboveWhole' : 'belowWhole';
  }
  if (method !== 'bars') {
    return method;
  }
  const halfRelations = pair.map(compareWithHalf);
  if (halfRelations.includes('=')) {
    return halfRelations.includes('>') ? 'aboveHalf' : 'belowHalf';
  }
  return halfRelations[0] === halfRelations[1] ? 'nearerWhole' : 'acrossHalf';
}

export function getMethodHintKey(pair: FractionPair): VoiceKey {
  return `hints.compare.${selectMethod(pair)}`;
}

export function explainPair(pair: FractionPair): Message {
  const [left, right] = pair.map(formatFraction);
  const [smaller, larger] =
    compareFractions(pair) === '>' ? [right, left] : [left, right];
  return {
    key: `compare.steps.${selectReason(pair)}`,
    values: {smaller, larger},
  };
}
