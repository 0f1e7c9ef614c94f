import {spellNumber} from '../../../src/engine/ordering/numberWords';
import {orderingRules} from '../../../src/engine/ordering/orderingRules';
import {createTranslator} from '../../../src/i18n/createTranslator';
import type {OrderingQuestion} from '../../../src/types/games/ordering';
import {createRange} from '../../../src/utils/numbers';
import {readCardValue} from '../../driver/solvers/orderingSolver';
import {computeRecall, filterWrongMarkings} from '../support/markings';
import {assertForAllRounds, generateRounds} from '../support/rounds';
import {listArrangements} from './listArrangements';

const UNIT_ID = 22;
const QUESTIONS = generateRounds<'ordering'>(UNIT_ID, 120).flat();

function createQuestion(numbers: number[]): OrderingQuestion {
  return {...QUESTIONS[0], direction: 'ascending', numbers, wordsIndex: null};
}

function markSlots(question: OrderingQuestion, slots: (number | null)[]) {
  return orderingRules.markDraft(question, {slots});
}

type ReadCard = (digits: string, isInWords: boolean) => bigint | string;

/** Orders the cards by what `readCard` makes of them; ties keep their true order. */
function orderCards(
  {numbers, direction, wordsIndex}: OrderingQuestion,
  readCard: ReadCard = BigInt,
): number[] {
  const readings = numbers.map((value, index) =>
    readCard(String(value), index === wordsIndex),
  );
  const ascending = createRange(numbers.length)
    .sort((first, second) => numbers[first] - numbers[second])
    .sort(
      (first, second) =>
        Number(readings[first] > readings[second]) -
        Number(readings[first] < readings[second]),
    );
  return direction === 'ascending' ? ascending : ascending.reverse();
}

describe('generator', () => {
  test('a question has four or five distinct numbers', () => {
    assertForAllRounds<'ordering'>(UNIT_ID, round =>
      round.forEach(({numbers}) => {
        expect([4, 5]).toContain(numbers.length);
        expect(new Set(numbers).size).toBe(numbers.length);
      }),
    );
  });

  test('every number is an integer from 1,000 to 1,000,000', () => {
    assertForAllRounds<'ordering'>(UNIT_ID, round => {
      const values = round.flatMap(({numbers}) => numbers.map(BigInt));
      expect(
        values.filter(value => value < 1000n || value > 1_000_000n),
      ).toEqual([]);
    });
  });

  test('a round goes both up and down', () => {
    assertForAllRounds<'ordering'>(UNIT_ID, round =>
      expect(new Set(round.map(({direction}) => direction)).size).toBe(2),
    );
  });

  test('a round mixes lengths', () => {
    assertForAllRounds<'ordering'>(UNIT_ID, round =>
      expect(
        round.some(
          ({numbers}) =>
            new Set(numbers.map(value => String(value).length)).size > 1,
        ),
      ).toBe(true),
    );
  });

  test('the tray is never already in order', () => {
    for (const question of QUESTIONS) {
      const trayOrder = createRange(question.numbers.length);
      expect([trayOrder, [...trayOrder].reverse()]).not.toContainEqual(
        orderCards(question),
      );
    }
  });
});

describe('numbers in words', () => {
  test.each([
    ['el', 305_040, 'τριακόσιες πέντε χιλιάδες σαράντα'],
    ['el', 403_020, 'τετρακόσιες τρεις χιλιάδες είκοσι'],
    ['el', 904_090, 'εννιακόσιες τέσσερις χιλιάδες ενενήντα'],
    ['en', 305_040, 'three hundred and five thousand and forty'],
  ] as const)('%s writes %d as "%s"', (language, value, expected) => {
    const {key, values} = spellNumber(value);
    expect(createTranslator(language)(key, values)).toBe(expected);
  });

  test.each(['el', 'en'] as const)(
    'every %s card reads back as its number',
    language => {
      const translate = createTranslator(language);
      const expected = QUESTIONS.flatMap(({numbers, wordsIndex}) =>
        wordsIndex === null ? [] : numbers[wordsIndex],
      );
      expect(expected.length).toBeGreaterThan(100);
      expect(
        expected
          .map(spellNumber)
          .map(({key, values}) => readCardValue(translate(key, values))),
      ).toEqual(expected);
    },
  );
});

describe('marking', () => {
  test('only the sorted order is right', () => {
    for (const question of QUESTIONS.slice(0, 30)) {
      const {length} = question.numbers;
      const rightAnswers = listArrangements(length, length).filter(
        slots => markSlots(question, slots).verdict === 'right',
      );
      expect(rightAnswers).toEqual([orderCards(question)]);
    }
  });

  test('an empty step is unfinished', () => {
    expect(markSlots(QUESTIONS[0], [0, 1, 2, null]).verdict).toBe('unfinished');
  });

  test('an unexplained order highlights its first wrong pair and names nothing', () => {
    expect(
      markSlots(createQuestion([1001, 2002, 3003, 4004]), [0, 2, 1, 3]),
    ).toMatchObject({
      mistakeIds: [],
      highlights: ['card-2', 'card-1'],
    });
  });

  test('the worked answer compares each number with the next', () => {
    const question = createQuestion([305_900, 98_500, 350_100, 305_090]);
    const translate = createTranslator('el');
    const {captions} = orderingRules.explainAnswer(
      question,
      orderingRules.createDraft(question),
    );
    expect(
      captions.slice(1, -1).map(({key, values}) => translate(key, values)),
    ).toEqual([
      '98.500 < 305.090, γιατί έχει λιγότερα ψηφία.',
      '305.090 < 305.900, γιατί στις εκατοντάδες έχω 0 < 9.',
      '305.900 < 350.100, γιατί στις δεκάδες χιλιάδων έχω 0 < 5.',
    ]);
  });
});

describe('diagnosis', () => {
  const CHILDREN: [string, ReadCard][] = [
    ['big-first-digit', digits => digits],
    ['big-last-group', digits => digits.slice(-3)],
    ['big-reversed-order', digits => -BigInt(digits)],
    [
      'big-zero-omitted',
      (digits, isInWords) =>
        BigInt(isInWords ? digits.replace(/0(\d\d)$/, '$1') : digits),
    ],
    [
      'big-as-heard',
      (digits, isInWords) =>
        BigInt(isInWords ? digits.replace(/0(\d\d)$/, '000$1') : digits),
    ],
  ];

  test.each(CHILDREN)('%s is named', (mistakeId, readCard) => {
    const markings = QUESTIONS.map(question =>
      markSlots(question, orderCards(question, readCard)),
    );
    expect(filterWrongMarkings(markings).length).toBeGreaterThan(100);
    expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
  });
});
