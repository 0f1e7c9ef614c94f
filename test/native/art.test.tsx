import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {Avatar} from '../../src/components/art/avatars/Avatar';
import {Character} from '../../src/components/art/cast/Character';
import {Creature} from '../../src/components/art/creatures/Creature';
import {AVATAR_IDS} from '../../src/config/limits';
import {UNITS} from '../../src/config/units';
import type {CharacterId, Pose} from '../../src/types/cast';

const CHARACTER_IDS: CharacterId[] = ['danae', 'orestis', 'lumi'];
const ALL_POSES: Pose[] = [
  'idle',
  'walk',
  'point',
  'cheer',
  'worry',
  'think',
  'wave',
];

// A browser draws malformed path data up to the error, whereas the Android parser throws.
const NUMBER = '-?\\d+(\\.\\d+)?';
const POINT = `${NUMBER} ${NUMBER}`;
const PATH_PATTERN = new RegExp(
  `^(?=M)([ML]${POINT}|Q${POINT} ${POINT}|C${POINT} ${POINT} ${POINT}|Z)+$`,
);

function listPaths(element: ReactElement): string[] {
  return render(element)
    .UNSAFE_getAllByType(Path)
    .map(path => path.props.d);
}

describe.each([
  {
    name: 'avatars',
    elements: AVATAR_IDS.map(avatarId => (
      <Avatar avatarId={avatarId} size={48} />
    )),
  },
  {
    name: 'creatures',
    elements: UNITS.map(unit => <Creature unitId={unit.id} size={48} />),
  },
  ...CHARACTER_IDS.map(characterId => ({
    name: `poses of ${characterId}`,
    elements: ALL_POSES.map(pose => (
      <Character characterId={characterId} pose={pose} height={120} />
    )),
  })),
])('$name', ({elements}) => {
  test('have well-formed path data', () => {
    expect(
      elements.flatMap(listPaths).filter(path => !PATH_PATTERN.test(path)),
    ).toEqual([]);
  });

  test('differ in shape', () => {
    const shapes = elements.map(element => listPaths(element).join());
    expect(new Set(shapes).size).toBe(elements.length);
  });
});
