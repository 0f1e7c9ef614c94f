import {Random} from 'random';
import {DEFAULT_LEVELS, ALL_TABLES} from '../../src/config/limits';
import {filterUnambiguous} from '../../src/engine/diagnosis';
import {getRules} from '../../src/engine/gameRules';
import {generateRound} from '../../src/engine/round/generateRound';
import {EMPTY_RECORDS} from '../../src/storage/defaults';
import type {Question} from '../../src/types/games';
import type {DigitKey} from '../../src/types/keypad';
import type {
  DiagnosedAnswer,
  ProfileRecords,
  QuestionOutcome,
} from '../../src/types/save';
import type {UnitId} from '../../src/types/unit';
import {addFinishedRound} from './addFinishedRound';

// Longer histories repeat their first rounds, which keeps 10,000 rounds quick to build.
const DISTINCT_ROUND_COUNT = 10;

/** Types the first predicted wrong answer that is a plain number, if the board diagnoses it. */
function typeMistake(question: Question): DiagnosedAnswer | undefined {
  const {keypad, createDraft, markDraft, predictMistakes} = getRules(
    question.gameType,
  );
  const digits = filterUnambiguous(predictMistakes(question))
    .at(0)
    ?.answerKey.match(/^\d+/)?.[0];
  if (!keypad || !digits) {
    return undefined;
  }
  const keys = [...digits] as DigitKey[];
  const draft = (question.gameType === 'column' ? keys.reverse() : keys).reduce(
    (current, key) => keypad.applyKey(question, current, key),
    createDraft(question),
  );
  const marking = markDraft(question, draft);
  return marking.verdict === 'wrong' && marking.mistakeIds.length > 0
    ? {mistakeIds: marking.mistakeIds, question, draft}
    : undefined;
}

function simulateOutcomes(
  unitId: UnitId,
  successRate: number,
  random: Random,
): QuestionOutcome[] {
  const items = generateRound({
    unitId,
    random,
    levels: DEFAULT_LEVELS,
    subtractionMethod: 'equalAdditions',
    tables: ALL_TABLES,
  });
  return items.map(({question, level}) =>
    random.float() < successRate
      ? {level, fact: question.fact, result: 'firstTry'}
      : {
          level,
          fact: question.fact,
          result: 'wrong',
          diagnosedAnswer: typeMistake(question),
        },
  );
}

/** Builds the records of a child who moves on to the next unit after each pass. */
export function simulateChild(
  roundCount: number,
  successRate: number,
): ProfileRecords {
  const random = new Random(String(successRate));
  const rounds: [UnitId, QuestionOutcome[]][] = [];
  let records = EMPTY_RECORDS;
  for (let index = 0; index < roundCount; index++) {
    if (index < DISTINCT_ROUND_COUNT) {
      const unitId = records.progress.units.find(
        unit => unit.state === 'available',
      )!.unitId;
      rounds.push([
        unitId,
        simulateOutcomes(unitId, successRate - unitId / 40, random),
      ]);
    }
    records = addFinishedRound(
      records,
      ...rounds[index % DISTINCT_ROUND_COUNT],
    );
  }
  return records;
}
