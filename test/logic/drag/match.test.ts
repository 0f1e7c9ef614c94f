import {Random} from 'random';
import * as v from 'valibot';
import {matchRules} from '../../../src/engine/match/matchRules';
import {listCoins} from '../../../src/engine/match/quantities';
import {createTranslator} from '../../../src/i18n/createTranslator';
import {matchQuestionSchema} from '../../../src/storage/games/matchSchema';
import type {MatchQuestion, Quantity} from '../../../src/types/games/match';
import {chooseItem} from '../../../src/utils/random';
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

type Ratio = [numerator: number, denominator: number];

function generateRound(seed: number, levels = LEVEL_LISTS.standard) {
  return generateQuestions(9, seed, {levels}) as MatchQuestion[];
}

const QUESTIONS = listIndices(100).flatMap(seed => generateRound(seed));

const assertForEveryRound = createRoundProperty(generateRound);

function markSlots(question: MatchQuestion, slots: (number | null)[]) {
  return matchRules.markDraft(question, {slots});
}

function toRatio(quantity: Quantity): Ratio {
  return quantity.form === 'fraction'
    ? [quantity.numerator, quantity.denominator]
    : [quantity.hundredths, 100];
}

function areEqual([a, b]: Ratio, [c, d]: Ratio): boolean {
  return BigInt(a) * BigInt(d) === BigInt(c) * BigInt(b);
}

/** A decimal as it is written, such as "0,50"; other forms give an empty string. */
function writeDecimal(quantity: Quantity): string {
  return quantity.form === 'decimal'
    ? (quantity.hundredths / 100)
        .toFixed(quantity.decimalCount)
        .replace('.', ',')
    : '';
}

function writeCard(card: Quantity): string {
  return writeDecimal(card) || toRatio(card).join('/');
}

function findEqualCards({targets, cards}: MatchQuestion): number[] {
  return targets.map(target =>
    cards.findIndex(card => areEqual(toRatio(card), toRatio(target))),
  );
}

describe('generator', () => {
  test('a round has ten distinct questions', () => {
    assertForEveryRound(round =>
      expect(new Set(round.map(({key}) => key)).size).toBe(10),
    );
  });

  test('every target equals exactly one card', () => {
    assertForEveryRound(round => {
      const counts = round.flatMap(({targets, cards}) =>
        targets.map(
          target =>
            cards.filter(card => areEqual(toRatio(card), toRatio(target)))
              .length,
        ),
      );
      expect(new Set(counts)).toEqual(new Set([1]));
    });
  });

  test('no two targets are equal', () => {
    assertForEveryRound(round =>
      round.forEach(question =>
        expect(new Set(findEqualCards(question)).size).toBe(
          question.targets.length,
        ),
      ),
    );
  });

  test('a round shows all five forms', () => {
    assertForEveryRound(round => {
      const forms = round.flatMap(({targets, cards}) =>
        [...targets, ...cards].map(({form}) => form),
      );
      expect(new Set(forms).size).toBe(5);
    });
  });

  test('no amount takes more than six coins', () => {
    const coinCounts = QUESTIONS.flatMap(({targets}) => targets).map(target =>
      target.form === 'coins' ? listCoins(target.hundredths).length : 0,
    );
    expect(Math.max(...coinCounts)).toBeLessThanOrEqual(6);
  });

  test('a question survives storage', () => {
    assertForEveryRound(round =>
      expect(
        v.parse(
          v.array(matchQuestionSchema),
          JSON.parse(JSON.stringify(round)),
        ),
      ).toEqual(round),
    );
  });
});

describe('marking', () => {
  test('only the equal cards are right', () => {
    for (const question of QUESTIONS.slice(0, 30)) {
      const rightAnswers = listArrangements(5, question.targets.length).filter(
        slots => markSlots(question, slots).verdict === 'right',
      );
      expect(rightAnswers).toEqual([findEqualCards(question)]);
    }
  });

  test('an empty slot is unfinished', () => {
    expect(markSlots(QUESTIONS[0], [0, 1, 2, null]).verdict).toBe('unfinished');
  });

  test("each caption states its target's value", () => {
    const translate = createTranslator('en');
    for (const question of QUESTIONS.slice(0, 100)) {
      const {captions} = matchRules.explainAnswer(
        question,
        matchRules.createDraft(question),
      );
      question.targets
        .map(toRatio)
        .forEach(([numerator, denominator], index) =>
          expect(
            translate(captions[index].key, captions[index].values),
          ).toContain(String(numerator / denominator)),
        );
    }
  });
});

describe('diagnosis', () => {
  /** Takes the card that `rewriteTarget` names where there is one, and the nearest value otherwise. */
  function createPairingChild(
    rewriteTarget: (target: Quantity) => string | false,
  ) {
    return ({targets, cards}: MatchQuestion) => {
      const preferred = targets.map(target =>
        cards.findIndex(card => writeCard(card) === rewriteTarget(target)),
      );
      const slots = preferred.map((cardIndex, index) =>
        preferred.indexOf(cardIndex) === index ? cardIndex : -1,
      );
      const getValue = (quantity: Quantity) =>
        toRatio(quantity)[0] / toRatio(quantity)[1];
      const pairs = targets
        .flatMap((target, slotIndex) =>
          cards.map((card, cardIndex) => ({
            slotIndex,
            cardIndex,
            distance: Math.abs(getValue(card) - getValue(target)),
          })),
        )
        .sort((first, second) => first.distance - second.distance);
      for (const {slotIndex, cardIndex} of pairs) {
        if (slots[slotIndex] === -1 && !slots.includes(cardIndex)) {
          slots[slotIndex] = cardIndex;
        }
      }
      return slots;
    };
  }

  /** `compareDigits` receives the digits after the comma. */
  function createSortingChild(
    compareDigits: (first: string, second: string) => number,
  ) {
    return (question: MatchQuestion) => {
      const digits = question.cards.map(card => writeDecimal(card).slice(2));
      return findEqualCards(question).sort((first, second) =>
        compareDigits(digits[first], digits[second]),
      );
    };
  }

  const CHILDREN: [
    string,
    MatchQuestion['arrangement'],
    (question: MatchQuestion) => number[],
  ][] = [
    [
      'dec-bar-as-comma',
      'pairs',
      createPairingChild(
        target =>
          target.form === 'fraction' &&
          `${target.numerator},${target.denominator}`,
      ),
    ],
    [
      'dec-numerator-after-comma',
      'pairs',
      createPairingChild(
        target => target.form === 'fraction' && `0,${target.numerator}`,
      ),
    ],
    [
      'dec-as-denominator',
      'pairs',
      createPairingChild(target => writeDecimal(target).replace('0,', '1/')),
    ],
    [
      'dec-trailing-zero',
      'pairs',
      createPairingChild(target =>
        writeDecimal(target).replace(/^0,(\d)0$/, '$1,0'),
      ),
    ],
    [
      'dec-leading-zero',
      'pairs',
      createPairingChild(
        target => target.form !== 'fraction' && `0,0${target.hundredths / 10}`,
      ),
    ],
    [
      'dec-longer-larger',
      'pairs',
      createPairingChild(
        target =>
          (target.form === 'coins' || target.form === 'square') &&
          `${Math.floor(target.hundredths / 100)},${target.hundredths % 100}`,
      ),
    ],
    [
      'dec-longer-larger',
      'sharedLine',
      createSortingChild((first, second) => Number(first) - Number(second)),
    ],
    [
      'dec-shorter-larger',
      'sharedLine',
      createSortingChild((first, second) => second.length - first.length),
    ],
    [
      'dec-zero-rule',
      'sharedLine',
      createSortingChild(
        (first, second) =>
          Number(second[0] === '0') - Number(first[0] === '0') ||
          Number(first) - Number(second),
      ),
    ],
    [
      'dec-leading-zero',
      'sharedLine',
      createSortingChild(
        (first, second) =>
          Number(`0.${Number(first)}`) - Number(`0.${Number(second)}`),
      ),
    ],
  ];

  test.each(CHILDREN)(
    '%s is named on %s boards',
    (mistakeId, arrangement, answerQuestion) => {
      const wrongMarkings = QUESTIONS.filter(
        question => question.arrangement === arrangement,
      )
        .map(question => markSlots(question, answerQuestion(question)))
        .filter(({verdict}) => verdict === 'wrong');
      expect(wrongMarkings.length).toBeGreaterThan(30);
      expect(
        getShare(wrongMarkings, marking =>
          listMistakeIds(marking).includes(mistakeId),
        ),
      ).toBeGreaterThanOrEqual(0.95);
    },
  );

  test('under 5% of random wrong answers get a named mistake', () => {
    const random = new Random('answers');
    const wrongMarkings = QUESTIONS.flatMap(question =>
      listIndices(5).map(() =>
        markSlots(
          question,
          random.shuffle(listIndices(5)).slice(0, question.targets.length),
        ),
      ),
    ).filter(({verdict}) => verdict === 'wrong');
    expect(
      getShare(wrongMarkings, marking => listMistakeIds(marking).length > 0),
    ).toBeLessThan(0.05);
  });
});

test('a guesser who keeps every card before the lit one passes under 5% of rounds', () => {
  const rounds = listIndices(200).map(seed =>
    generateRound(seed, LEVEL_LISTS.easiest),
  );
  const passRate = getPassRate(rounds, (question, random) => {
    const arrangements = listArrangements(5, question.targets.length);
    const firstGuess = chooseItem(random, arrangements);
    const marking = markSlots(question, firstGuess);
    const [litIndex] = listHighlightIndices(marking, 'target');
    const remaining = arrangements.filter(
      slots =>
        slots.findIndex(
          (cardIndex, index) => cardIndex !== firstGuess[index],
        ) === litIndex,
    );
    return (
      marking.verdict === 'right' ||
      markSlots(question, chooseItem(random, remaining)).verdict === 'right'
    );
  });
  expect(passRate).toBeLessThan(0.05);
});
