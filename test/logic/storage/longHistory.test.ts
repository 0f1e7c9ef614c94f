import {encodeSave} from '../../../dev/sampleSaves';
import {MAX_STORED_ATTEMPTS} from '../../../src/config/limits';
import {LEVEL_PLANS} from '../../../src/engine/learning/skill';
import {EMPTY_RECORDS} from '../../../src/storage/defaults';
import {encodeRecord} from '../../../src/storage/recordCodec';
import {createMemoryStorage} from '../../fakes/memoryStorage';
import {addFinishedRound} from '../../simulation/addFinishedRound';
import {createWrongDraft} from '../../simulation/createWrongDraft';
import {simulateChild} from '../../simulation/simulateChild';
import {launchStore} from '../support/launchStore';
import {generateRounds, UNIT_IDS} from '../support/rounds';

const MAX_VALUE_BYTES = 256_000;

const entries = encodeSave(Array(8).fill(simulateChild(10_000, 0.6)));

test('no key passes 256 kB after 10,000 rounds for each of 8 children', () => {
  const sizes = Object.values(entries).map(text => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(MAX_VALUE_BYTES);
});

test('totals are exact after 10,000 rounds', async () => {
  const store = await launchStore(createMemoryStorage(entries));
  const [{progress, learning}] = Object.values(
    store.getState().save.recordsByProfileId,
  );
  const tenRoundTotal = simulateChild(10, 0.6).learning.total;
  expect(progress.units.reduce((sum, unit) => sum + unit.attempts, 0)).toBe(
    10_000,
  );
  expect(learning.total).toEqual({
    questionCount: 100_000,
    firstTryCount: 1000 * tenRoundTotal.firstTryCount,
  });
});

test.each(UNIT_IDS)(
  'the attempt log of unit %i stays under 256 kB when every answer is diagnosed',
  unitId => {
    let records = EMPTY_RECORDS;
    for (const questions of generateRounds(unitId, MAX_STORED_ATTEMPTS, {
      levels: LEVEL_PLANS.at(-1),
    })) {
      const outcomes = questions.map(question => ({
        level: 5,
        result: 'secondTry',
        fact: question.fact,
        diagnosedAnswer: {
          question,
          draft: createWrongDraft(question),
          mistakeIds: ['sub-smaller-from-larger'],
        },
      }));
      records = addFinishedRound(records, unitId, outcomes);
    }
    expect(Buffer.byteLength(encodeRecord(records.attempts))).toBeLessThan(
      MAX_VALUE_BYTES,
    );
  },
);
