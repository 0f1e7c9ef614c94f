import type {
  MatchQuestion,
  Quantity,
  WrittenQuantity,
} from '../../types/games/match';
import type {QuestionRequest, UnitGenerator} from '../../types/generator';
import type {MessageKey} from '../../types/message';
import type {Level} from '../../types/question';
import {createRange, sortNumbers} from '../../utils/numbers';
import {chooseItem} from '../../utils/random';
import {createDistractedPair} from './distractors';
import {
  createDecimal,
  createDecimalFraction,
  createFraction,
  getHundredths,
} from './quantities';

const SHARED_LINE_INDICES = [4, 8];
const TARGET_FORMS = ['square', 'line', 'coins', 'fraction'] as const;
const PLAIN_PAIR_COUNT = 3;

const STORY_KEYS: MessageKey[] = [
  'match.stories.partner',
  'match.stories.sail',
  'match.stories.glow',
  'match.stories.dance',
];

type TargetForm = (typeof TARGET_FORMS)[number];
type MatchContent = Pick<MatchQuestion, 'arrangement' | 'targets' | 'cards'>;

// From level 3 the values share their digits, so only place value tells them apart.
const VALUES_BY_LEVEL: Record<
  Level,
  (digits: number[]) => Record<TargetForm, number>
> = {
  1: ([a, b, c, d]) => ({
    square: 10 * a,
    line: 10 * b,
    coins: 10 * c,
    fraction: 10 * d,
  }),
  2: ([a, b, c, d]) => ({
    square: 10 * a + b,
    line: 10 * c,
    coins: 10 * d + 5,
    fraction: 10 * b + c,
  }),
  3: ([a, b]) => ({
    square: 10 * a + b,
    line: 10 * a,
    coins: 10 * b + a,
    fraction: 10 * b,
  }),
  4: ([a, b]) => ({
    square: 10 * a + b,
    line: 100 * a + 10 * b,
    coins: 100 * a + b,
    fraction: 10 * b + a,
  }),
  5: ([a, b]) => ({
    square: 100 + 10 * a + b,
    line: 10 * a + b,
    coins: 100 * a + 10 * b,
    fraction: 100 * a + b,
  }),
};

// Which of the four larger points of a shared line are whole tenths. In every
// row a short decimal exceeds a long one, and a long one exceeds 0,0x.
const WHOLE_TENTH_PATTERNS = [
  [false, true, false, true],
  [true, false, false, true],
  [false, true, true, false],
  [true, false, true, false],
];

function createPlainPair(
  {random, level}: QuestionRequest,
  form: TargetForm,
  hundredths: number,
): {target: Quantity; card: WrittenQuantity} {
  if (form === 'fraction') {
    return {
      target: createDecimalFraction(hundredths),
      card: createDecimal(hundredths),
    };
  }
  const target = {form, hundredths};
  if (form === 'coins') {
    return {
      target,
      card:
        level === 1 ? createDecimal(hundredths, 2) : createDecimal(hundredths),
    };
  }
  return {
    target,
    card: random.bool()
      ? createDecimal(hundredths)
      : createDecimalFraction(hundredths),
  };
}

function generatePairs(request: QuestionRequest): MatchContent {
  const {random, level} = request;
  // The first digit can count euros; a maximum of 5 keeps every amount within six coins.
  const firstDigit = random.int(1, 5);
  const [distractorDigit, ...otherDigits] = random.shuffle(
    createRange(8, 2).filter(digit => digit !== firstDigit),
  );
  const distracted = createDistractedPair(random, level, distractorDigit);
  const values = VALUES_BY_LEVEL[level]([firstDigit, ...otherDigits]);
  const pairs = [
    distracted,
    ...TARGET_FORMS.filter(form => form !== distracted.target.form)
      .slice(0, PLAIN_PAIR_COUNT)
      .map(form => createPlainPair(request, form, values[form])),
  ];
  const cards = [...pairs.map(pair => pair.card), distracted.distractor];
  if (new Set(cards.map(getHundredths)).size < cards.length) {
    return generatePairs(request);
  }
  return {
    arrangement: 'pairs',
    targets: random.shuffle(pairs.map(pair => pair.target)),
    cards: random.shuffle(cards),
  };
}

function generateSharedLine({random, level}: QuestionRequest): MatchContent {
  const isWholeTenth = chooseItem(random, WHOLE_TENTH_PATTERNS);
  const tenths = sortNumbers(
    random.sample(createRange(8, 2), isWholeTenth.length),
  );
  const values = [
    level < 3 ? 5 : random.int(6, 9),
    ...tenths.map((tenth, index) => {
      const hundredthsDigit = level < 3 ? 5 : random.int(2, 5);
      return 10 * tenth + (isWholeTenth[index] ? 0 : hundredthsDigit);
    }),
  ];
  return {
    arrangement: 'sharedLine',
    targets: values.map(hundredths => ({form: 'line', hundredths})),
    cards: random.shuffle(values.map(value => createDecimal(value))),
  };
}

function createQuestion(
  promptKey: MessageKey,
  content: MatchContent,
): MatchQuestion {
  return {
    gameType: 'match',
    key: sortNumbers(content.targets.map(getHundredths)).join(),
    prompt: {key: promptKey},
    ...content,
  };
}

function generateQuestion(request: QuestionRequest): MatchQuestion {
  const {random, index, isStory} = request;
  return SHARED_LINE_INDICES.includes(index)
    ? createQuestion(
        isStory ? 'match.stories.rope' : 'match.prompts.sharedLine',
        generateSharedLine(request),
      )
    : createQuestion(
        isStory ? chooseItem(random, STORY_KEYS) : 'match.prompts.pairs',
        generatePairs(request),
      );
}

const matchDecimals: UnitGenerator = {
  generateQuestion,
  createExamples: () => [
    createQuestion('match.prompts.pairs', {
      arrangement: 'pairs',
      targets: [
        {form: 'square', hundredths: 34},
        {form: 'line', hundredths: 40},
        createFraction(4, 100),
        {form: 'coins', hundredths: 125},
      ],
      cards: [
        createDecimal(4),
        createDecimal(125),
        createDecimal(34),
        createFraction(4, 10),
        createDecimal(340),
      ],
    }),
  ],
};

export const matchGenerators = {matchDecimals};
