import {screen} from '@testing-library/react-native';
import {UNITS} from '../../src/config/units';
import {listNativeDefects} from './listNativeDefects';
import {pressElement, renderInRound, renderOnMap} from './renderApp';

test.each(UNITS)(
  'unit $id renders with native components only',
  async ({id, gameType}) => {
    await renderInRound(id);
    expect(
      screen
        .getByTestId(`board-${gameType}`)
        .findAll(node => typeof node.type === 'string').length,
    ).toBeGreaterThan(4);
    expect(listNativeDefects()).toEqual([]);
    await pressElement('method-open');
    while (screen.queryByTestId('step-next')) {
      await pressElement('step-next');
      expect(listNativeDefects()).toEqual([]);
    }
  },
);

test.each([
  [['logbook-open']],
  [['notebook-open']],
  [['unit-23']],
  [['back', 'profile-add']],
  [['back', 'adult-open']],
])('the screen after %j renders with native components only', async testIDs => {
  await renderOnMap();
  for (const testID of testIDs) {
    await pressElement(testID);
  }
  expect(listNativeDefects()).toEqual([]);
});

test.each([
  'report-summary',
  'report-units',
  'report-tables',
  'settings-open',
  'about-open',
])('the adult screen %s renders with native components only', async testID => {
  await renderOnMap({}, 'class');
  await pressElement('back');
  await pressElement('adult-open');
  const [left, right] = screen
    .getByTestId('question')
    .props.children.match(/\d+/g);
  for (const digit of String(left * right)) {
    await pressElement(`key-${digit}`);
  }
  await pressElement('check');
  await pressElement(testID);
  expect(listNativeDefects()).toEqual([]);
});
