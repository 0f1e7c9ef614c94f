import {Random} from 'random';
import * as v from 'valibot';
import {spellNumber} from '../../../src/engine/ordering/numberWords';
import {orderingRules} from '../../../src/engine/ordering/orderingRules';
import {createTranslator} from '../../../src/i18n/createTranslator';
import {orderingQuestionSchema} from '../../../src/storage/games/orderingSchema';
import type {OrderingQuestion} from '../../../src/types/games/ordering';
import {chooseItem} from '../../../src/utils/random';
import {readCardValue} from '../../driver/solvers/orderingSolver';
import {generateQuestions} from '../support/rounds';
import {
  createRoundProperty,
  getPassRate,
  getShare,
  LEVEL_LISTS,
  listArrangements,
  listHighlightIndices,
  listIndices,
  listMistakeIds,
} from './simulation';

function generateRound(seed: number, levels = LEVEL_LISTS.standard) {
  return generateQuestions(22, seed, {levels}) as OrderingQuestion[];
}

const QUESTIONS = listIndices(100).flatMap(seed => generateRound(seed));

const assertForEveryRound = createRoundProperty(generateRound);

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
  const ascending = listIndices(numbers.length)
    .sort((first, second) => numbers[first] - numbers[second])
    .sort(
      (first, second) =>
        Number(readings[first] > readings[second]) -
        Number(readings[first] < readings[second]),
    );
  return direction === 'ascending' ? ascending : ascending.reverse();
}

describe('generator', () => {
  test('a round has ten distinct questions', () => {
    assertForEveryRound(round =>
      expect(new Set(round.map(({key}) => key)).size).toBe(10),
    );
  });

  test('a question has four or five distinct numbers', () => {
    assertForEveryRound(round =>
      round.forEach(({numbers}) => {
        expect([4, 5]).toContain(numbers.length);
        expect(new Set(numbers).size).toBe(numbers.length);
      }),
    );
  });

  test('every number is an integer from 1,000 to 1,000,000', () => {
    assertForEveryRound(round => {
      const values = round.flatMap(({numbers}) => numbers.map(BigInt));
      expect(
        values.filter(value => value < 1000n || value > 1_000_000n),
      ).toEqual([]);
    });
  });

  test('a round goes both up and down', () => {
    assertForEveryRound(round =>
      expect(new Set(round.map(({direction}) => direction)).size).toBe(2),
    );
  });

  test('a round mixes lengths', () => {
    assertForEveryRound(round =>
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
      const trayOrder = listIndices(question.numbers.length);
      expect([trayOrder, [...trayOrder].reverse()]).not.toContainEqual(
        orderCards(question),
      );
    }
  });

  test('a question survives storage', () => {
    assertForEveryRound(round =>
      expect(
        v.parse(
          v.array(orderingQuestionSchema),
          JSON.parse(JSON.stringify(round)),
        ),
      ).toEqual(round),
    );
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

  test('an unexplained order lights its first wrong pair and names nothing', () => {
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
    const wrongMarkings = QUESTIONS.map(question =>
      markSlots(question, orderCards(question, readCard)),
    ).filter(({verdict}) => verdict === 'wrong');
    expect(wrongMarkings.length).toBeGreaterThan(100);
    expect(
      getShare(wrongMarkings, marking =>
        listMistakeIds(marking).includes(mistakeId),
      ),
    ).toBeGreaterThanOrEqual(0.95);
  });

  test('under 5% of random wrong answers get a named mistake', () => {
    const random = new Random('answers');
    const wrongMarkings = QUESTIONS.flatMap(question =>
      listIndices(5).map(() =>
        markSlots(
          question,
          random.shuffle(listIndices(question.numbers.length)),
        ),
      ),
    ).filter(({verdict}) => verdict === 'wrong');
    expect(
      getShare(wrongMarkings, marking => listMistakeIds(marking).length > 0),
    ).toBeLessThan(0.05);
  });
});

test('a guesser who uses the hint and the lit pair passes under 5% of rounds', () => {
  const rounds = listIndices(300).map(seed =>
    generateRound(seed, LEVEL_LISTS.easiest),
  );
  const passRate = getPassRate(rounds, (question, random) => {
    const arrangements = listArrangements(
      question.numbers.length,
      question.numbers.length,
    );
    const firstGuess = chooseItem(random, arrangements);
    const marking = markSlots(question, firstGuess);
    if (marking.verdict === 'right' || listMistakeIds(marking).length > 0) {
      // An upper bound: any named mistake is assumed to give the answer away.
      return true;
    }
    const [litCard] = listHighlightIndices(marking, 'card');
    const remaining = arrangements.filter(
      slots =>
        firstGuess.find(
          (card, index) =>
            slots.indexOf(card) > slots.indexOf(firstGuess[index + 1]),
        ) === litCard,
    );
    return (
      markSlots(question, chooseItem(random, remaining)).verdict === 'right'
    );
  });
  expect(passRate).toBeLessThan(0.05);
});
