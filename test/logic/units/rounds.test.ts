import * as v from 'valibot';
import {getUnit, UNITS} from '../../../src/config/units';
import {getRules} from '../../../src/engine/gameRules';
import {diagnosedAnswerSchema} from '../../../src/storage/diagnosedAnswerSchema';
import {createWrongDraft} from '../../simulation/createWrongDraft';
import {generateRounds, listUnitIds, UNIT_IDS} from '../support/rounds';

const ROUNDS_BY_UNIT = Object.fromEntries(
  UNIT_IDS.map(unitId => [unitId, generateRounds(unitId, 18)]),
);

test('all ten game types appear', () => {
  expect(new Set(UNITS.map(unit => unit.gameType)).size).toBe(10);
});

describe.each(UNIT_IDS)('unit %i', unitId => {
  const rounds = ROUNDS_BY_UNIT[unitId];
  const questions = rounds.flat();
  const {gameType} = getUnit(unitId);
  const rules = getRules(gameType);

  test('a round has ten distinct questions', () => {
    for (const round of rounds) {
      expect(new Set(round.map(question => question.key)).size).toBe(10);
    }
  });

  test("every question has the unit's game type", () => {
    expect(new Set(questions.map(question => question.gameType))).toEqual(
      new Set([gameType]),
    );
  });

  test('a new draft is unfinished', () => {
    for (const question of questions) {
      expect(
        rules.markDraft(question, rules.createDraft(question)).verdict,
      ).toBe('unfinished');
    }
  });

  test('a wrong answer passes the storage schema unchanged', () => {
    for (const question of questions) {
      const answer = {
        question,
        draft: createWrongDraft(question),
        mistakeIds: ['tab-adds'],
      };
      expect(
        v.parse(diagnosedAnswerSchema, JSON.parse(JSON.stringify(answer))),
      ).toEqual(answer);
    }
  });
});

test.each(listUnitIds('choice', 'column', 'compare', 'keypad'))(
  'a round of unit %i repeats no calculation',
  unitId => {
    for (const round of ROUNDS_BY_UNIT[unitId]) {
      expect(
        new Set(round.map(({expression}) => JSON.stringify(expression))).size,
      ).toBe(10);
    }
  },
);

test.each(
  listUnitIds('choice', 'column', 'compare', 'keypad', 'match', 'ordering'),
)('a round of unit %i has two or three story problems', unitId => {
  for (const round of ROUNDS_BY_UNIT[unitId]) {
    expect([2, 3]).toContain(
      round.filter(({prompt}) => prompt.key.includes('stories')).length,
    );
  }
});
