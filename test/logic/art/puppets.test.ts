import {
  getAntennae,
  getHead,
  getMouth,
} from '../../../src/components/art/cast/puppetParts';
import {PUPPETS} from '../../../src/components/art/cast/puppets';
import {MOUTH} from '../../../src/components/art/drawing/palette';
import type {Expression} from '../../../src/types/cast';

const EXPRESSIONS: Expression[] = [
  'neutral',
  'happy',
  'laughing',
  'worried',
  'surprised',
  'thinking',
  'determined',
  'sad',
];

test.each(Object.entries(PUPPETS))(
  '%s has a different mouth for every expression',
  (_, puppet) => {
    const mouths = EXPRESSIONS.map(expression =>
      JSON.stringify(getMouth(puppet.face, expression, false)),
    );
    expect(new Set(mouths).size).toBe(EXPRESSIONS.length);
  },
);

test.each(EXPRESSIONS)('the %s mouth is open while speaking', expression => {
  const [outline] = getMouth(PUPPETS.danae.face, expression, true);
  expect(outline.fill).toBe(MOUTH);
});

test("Lumi's antennae glow in a different colour for every expression", () => {
  const glowColors = EXPRESSIONS.map(
    expression => getAntennae(PUPPETS.lumi, expression)?.[0].fill,
  );
  expect(new Set(glowColors).size).toBe(EXPRESSIONS.length);
});

test('a part keeps its identity between calls', () => {
  expect(getHead(PUPPETS.orestis, 'happy')).toBe(
    getHead(PUPPETS.orestis, 'happy'),
  );
});
