import type {MistakePrediction, WrongMarking} from '../types/marking';
import type {VoiceKey} from '../types/message';

type DefaultHint = Pick<WrongMarking, 'hintKey' | 'highlights'>;

function findSharedHintKey(matches: MistakePrediction[]): VoiceKey | undefined {
  const [{mistakeId, familyHintKey}] = matches;
  if (matches.every(match => match.mistakeId === mistakeId)) {
    return `mistakes.${mistakeId}.hint`;
  }
  return matches.every(match => match.familyHintKey === familyHintKey)
    ? familyHintKey
    : undefined;
}

/**
 * Builds the marking of a wrong answer from the predictions that match it.
 * `defaultHint` must claim no cause: it applies when nothing matches, and when
 * the matches share no advice.
 */
export function createWrongMarking(
  matches: MistakePrediction[],
  defaultHint: DefaultHint,
): WrongMarking {
  const mistakeIds = [...new Set(matches.map(match => match.mistakeId))];
  const hintKey = matches.length > 0 ? findSharedHintKey(matches) : undefined;
  return hintKey
    ? {verdict: 'wrong', mistakeIds, hintKey, highlights: matches[0].highlights}
    : {verdict: 'wrong', mistakeIds, ...defaultHint};
}

/** Keeps the predictions whose answer no other mistake produces. */
export function filterUnambiguous(predictions: MistakePrediction[]) {
  return predictions.filter(({mistakeId, answerKey}) =>
    predictions.every(
      other => other.mistakeId === mistakeId || other.answerKey !== answerKey,
    ),
  );
}
