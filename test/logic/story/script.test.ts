import {listStoryLines, SCENES} from '../../../src/config/scenes/scenes';
import {UNITS} from '../../../src/config/units';
import {createTranslator} from '../../../src/i18n/createTranslator';
import {greekMessages} from '../../../src/i18n/locales/el';
import {englishMessages} from '../../../src/i18n/locales/en';
import type {Line, SceneId} from '../../../src/types/story';

const SCENE_IDS = Object.keys(SCENES) as SceneId[];

function listLines(sceneId: SceneId): Line[] {
  return SCENES[sceneId].shots.flatMap(shot => shot.lines);
}

test('the intro has 10 to 14 lines', () => {
  expect([10, 11, 12, 13, 14]).toContain(listLines('intro').length);
});

test('the intro shows the flight, the breakdown, the landing and the meeting', () => {
  expect(SCENES.intro.shots).toMatchObject([
    {subject: {phase: 'cruise'}},
    {subject: {phase: 'breakdown'}},
    {subject: {phase: 'landing'}},
    {subject: {kind: 'wreck'}},
    {entering: ['lumi']},
  ]);
});

test('the finale has 10 to 12 lines', () => {
  expect([10, 11, 12]).toContain(listLines('finale').length);
});

describe.each(UNITS)('unit $id', ({id: unitId, regionId}) => {
  test('has 3 or 4 lines before it and 2 or 3 after it', () => {
    expect([3, 4]).toContain(listLines(`before${unitId}`).length);
    expect([2, 3]).toContain(listLines(`after${unitId}`).length);
  });

  test('shows its own obstacle, cleared only afterwards', () => {
    expect(SCENES[`before${unitId}`].shots[0]).toMatchObject({
      backdropId: regionId,
      subject: {unitId, isCleared: false},
    });
    expect(SCENES[`after${unitId}`].shots[0]).toMatchObject({
      backdropId: regionId,
      subject: {unitId, isCleared: true},
    });
  });
});

test('the last unit of each region returns its ship part', () => {
  const repairs = SCENE_IDS.flatMap(sceneId =>
    SCENES[sceneId].shots.flatMap(({subject}) =>
      subject.kind === 'repair' ? [[sceneId, subject.regionId]] : [],
    ),
  );
  expect(repairs).toEqual([
    ['after5', 'valley'],
    ['after9', 'forest'],
    ['after13', 'city'],
    ['after18', 'islands'],
    ['after23', 'mountain'],
  ]);
});

test('every scene plays its own messages in order', () => {
  for (const sceneId of SCENE_IDS) {
    const keys = listLines(sceneId).map(({key}) => key);
    expect(keys).toEqual(
      keys.map((_, index) => `story.${sceneId}.${index + 1}`),
    );
  }
});

test('every speaker is on stage, except in a close-up', () => {
  const offstageLines = Object.values(SCENES)
    .flatMap(scene => scene.shots)
    .filter(({cast}) => cast.length > 0)
    .flatMap(({cast, lines}) =>
      lines.filter(({speaker}) => !cast.includes(speaker)),
    );
  expect(offstageLines).toEqual([]);
});

test('the signal counts up through even numbers from 2 to 100', () => {
  const numbers = SCENE_IDS.flatMap(listLines).flatMap(
    line => line.signal ?? [],
  );
  const evenNumbers = Array.from({length: 50}, (_, index) => 2 * (index + 1));
  expect(numbers).toEqual(
    evenNumbers.filter(number => numbers.includes(number)),
  );
  expect([numbers[0], numbers.at(-1)]).toEqual([2, 100]);
});

describe.each([
  ['el', greekMessages],
  ['en', englishMessages],
] as const)('the script in %s', (language, messages) => {
  const translate = createTranslator(language);
  const keys = listStoryLines().map(({key}) => key);
  const texts = keys.map(key => translate(key));

  test('has no missing or unused line', () => {
    const messageKeys = Object.entries(messages.story).flatMap(
      ([sceneId, lines]) =>
        Object.keys(lines).map(lineNumber => `story.${sceneId}.${lineNumber}`),
    );
    expect(messageKeys.sort()).toEqual([...keys].sort());
  });

  test('repeats no line', () => {
    expect(new Set(texts).size).toBe(texts.length);
  });

  test('keeps every line within 90 characters', () => {
    expect(texts.filter(text => text.length > 90)).toEqual([]);
  });

  test('writes numbers as words', () => {
    expect(texts.filter(text => /\d/.test(text))).toEqual([]);
  });

  test('has a title for every scene that the logbook lists', () => {
    const listedIds = SCENE_IDS.filter(
      sceneId => !sceneId.startsWith('encourage'),
    );
    expect(Object.keys(messages.scene.titles)).toEqual(listedIds);
  });
});
