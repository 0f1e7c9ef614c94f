import {matchRules} from '../../../src/engine/match/matchRules';
import {listCoins} from '../../../src/engine/match/quantities';
import {createTranslator} from '../../../src/i18n/createTranslator';
import type {MatchQuestion, Quantity} from '../../../src/types/games/match';
import {computeRecall, filterWrongMarkings} from '../support/markings';
import {assertForAllRounds, generateRounds} from '../support/rounds';
import {listArrangements} from './listArrangements';

type Ratio = [numerator: number, denominator: number];

const UNIT_ID = 9;
const QUESTIONS = generateRounds<'match'>(UNIT_ID, 120).flat();

function markSlots(question: MatchQuestion, slots: (number | null)[]) {
  return matchRules.markDraft(question, {slots});
}

function convertToRatio(quantity: Quantity): Ratio {
  return quantity.form === 'fraction'
    ? [quantity.numerator, quantity.denominator]
    : [quantity.hundredths, 100];
}

function areEqual([a, b]: Ratio, [c, d]: Ratio): boolean {
  return BigInt(a) * BigInt(d) === BigInt(c) * BigInt(b);
}

/** A decimal as it is written, such as "0,50"; other forms give an empty string. */
function formatDecimal(quantity: Quantity): string {
  return quantity.form === 'decimal'
    ? (quantity.hundredths / 100)
        .toFixed(quantity.decimalCount)
        .replace('.', ',')
    : '';
}

function formatCard(card: Quantity): string {
  return formatDecimal(card) || convertToRatio(card).join('/');
}

function findEqualCards({targets, cards}: MatchQuestion): number[] {
  return targets.map(target =>
    cards.findIndex(card =>
      areEqual(convertToRatio(card), convertToRatio(target)),
    ),
  );
}

describe('generator', () => {
  test('every target equals exactly one card', () => {
    assertForAllRounds<'match'>(UNIT_ID, round => {
      const counts = round.flatMap(({targets, cards}) =>
        targets.map(
          target =>
            cards.filter(card =>
              areEqual(convertToRatio(card), convertToRatio(target)),
            ).length,
        ),
      );
      expect(new Set(counts)).toEqual(new Set([1]));
    });
  });

  test('no two targets are equal', () => {
    assertForAllRounds<'match'>(UNIT_ID, round =>
      round.forEach(question =>
        expect(new Set(findEqualCards(question)).size).toBe(
          question.targets.length,
        ),
      ),
    );
  });

  test('a round shows all five forms', () => {
    assertForAllRounds<'match'>(UNIT_ID, round => {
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
        .map(convertToRatio)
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
      const preferredCards = targets.map(target =>
        cards.findIndex(card => formatCard(card) === rewriteTarget(target)),
      );
      const slots = preferredCards.map((cardIndex, index) =>
        preferredCards.indexOf(cardIndex) === index ? cardIndex : -1,
      );
      const getValue = (quantity: Quantity) =>
        convertToRatio(quantity)[0] / convertToRatio(quantity)[1];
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
      const digits = question.cards.map(card => formatDecimal(card).slice(2));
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
      createPairingChild(target => formatDecimal(target).replace('0,', '1/')),
    ],
    [
      'dec-trailing-zero',
      'pairs',
      createPairingChild(target =>
        formatDecimal(target).replace(/^0,(\d)0$/, '$1,0'),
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
      const markings = QUESTIONS.filter(
        question => question.arrangement === arrangement,
      ).map(question => markSlots(question, answerQuestion(question)));
      expect(filterWrongMarkings(markings).length).toBeGreaterThan(30);
      expect(computeRecall(markings, mistakeId)).toBeGreaterThanOrEqual(0.95);
    },
  );
});
