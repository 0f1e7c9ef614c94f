import fc from 'fast-check';
import {Random} from 'random';
import {generateGateFactors} from '../../../src/engine/gate/generateGateFactors';
import {openUnits} from '../../../src/store/saveSlice';
import {listNamesakeAvatarIds} from '../../../src/utils/avatars';
import {detectLanguage} from '../../../src/utils/language';
import {parseProfileName} from '../../../src/utils/profileName';
import {
  addChild,
  getRecords,
  getUnitProgress,
  launchStore,
  launchWithChild,
  listNames,
  playTablesRound,
} from '../support/launchStore';

const FAMILY_EMOJI = '\u{1F468}\u200D\u{1F469}\u200D\u{1F467}\u200D\u{1F466}';

describe('parseProfileName', () => {
  test.each([
    ['  Nia ', 'Nia'],
    ['Άννα-Μαρία', 'Άννα-Μαρία'],
    ['Μαΐα'.normalize('NFD'), 'Μαΐα'],
    ['Άννα \u00A0\n Μαρία', 'Άννα Μαρία'],
    [FAMILY_EMOJI.repeat(20), FAMILY_EMOJI.repeat(20)],
  ])('reads %j as %j', (input, name) => {
    expect(parseProfileName(input)).toEqual({isValid: true, name});
  });

  test.each(['', '   ', '\u200B', '\u3164'])('rejects %j as blank', input => {
    expect(parseProfileName(input)).toEqual({isValid: false, error: 'blank'});
  });

  test.each([
    ['21 letters', 'α'.repeat(21)],
    ['one letter under 400 accents', `x${'\u0301'.repeat(400)}`],
  ])('rejects %s as too long', (_description, input) => {
    expect(parseProfileName(input)).toEqual({isValid: false, error: 'tooLong'});
  });
});

test('a namesake is found regardless of case and accents', () => {
  const profiles = [
    {name: 'Νίκος', avatarId: 4},
    {name: 'Νίκη', avatarId: 5},
  ];
  expect(listNamesakeAvatarIds(profiles, 'ΝΙΚΟΣ')).toEqual([4]);
});

test('the store refuses a ninth profile', async () => {
  const store = await launchStore();
  [...'ABCDEFGHI'].forEach(name => addChild(store, name));
  expect(listNames(store)).toEqual([...'ABCDEFGH']);
});

describe('openUnits', () => {
  test('opens a unit without granting stars', async () => {
    const {store, profileId} = await launchWithChild();
    store.dispatch(openUnits({profileId, unitIds: [14]}));
    expect(getUnitProgress(store, profileId, 14)).toMatchObject({
      state: 'available',
      stars: 0,
      attempts: 0,
    });
  });

  test('leaves a completed unit completed', async () => {
    const {store, profileId} = await launchWithChild();
    await playTablesRound(store, 10);
    store.dispatch(openUnits({profileId, unitIds: [1]}));
    expect(getUnitProgress(store, profileId).state).toBe('completed');
  });

  test('does not affect a profile created later', async () => {
    const {store, profileId} = await launchWithChild();
    store.dispatch(openUnits({profileId, unitIds: [2, 3]}));
    const {units} = getRecords(store, addChild(store)).progress;
    expect(units.filter(unit => unit.state !== 'locked')).toMatchObject([
      {unitId: 1},
    ]);
  });
});

describe('generateGateFactors', () => {
  test('gives two-digit factors that are not round', () => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        expect(generateGateFactors(new Random(String(seed))).join(' ')).toMatch(
          /^[1-9][2-9] [1-9][2-9]$/,
        );
      }),
      {seed: 1},
    );
  });

  test('never repeats the previous product', () => {
    const [left, right] = generateGateFactors(new Random('1'));
    const [nextLeft, nextRight] = generateGateFactors(
      new Random('1'),
      left * right,
    );
    expect(nextLeft * nextRight).not.toBe(left * right);
  });
});

test.each([
  [['el'], 'DE', 'el'],
  [['de', 'el'], 'DE', 'el'],
  [['en'], 'GR', 'el'],
  [['en'], 'CY', 'el'],
  [['fr'], 'FR', 'en'],
])(
  'languages %j in region %s select %s',
  (languageCodes, regionCode, expected) => {
    expect(detectLanguage({languageCodes, regionCode})).toBe(expected);
  },
);
