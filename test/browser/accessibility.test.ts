import {openFirstProfile} from '../driver/play';
import {tourScreens, tourUnit} from '../driver/screenTour';
import {collectFindings, UNIT_ID_PER_BOARD} from './collectFindings';
import {listAccessibilityViolations} from './listAccessibilityViolations';
import {setUpBrowser} from './setUpBrowser';

const openApp = setUpBrowser();

test('axe finds nothing on any screen', async () => {
  const {findings, visit} = collectFindings(listAccessibilityViolations);
  await tourScreens(
    options => openApp({...options, hasReducedMotion: true}),
    visit,
  );
  expect(findings).toEqual([]);
});

test.each(UNIT_ID_PER_BOARD)('axe finds nothing in unit %i', async unitId => {
  const {findings, visit} = collectFindings(listAccessibilityViolations);
  const page = await openApp({
    save: 'expert',
    language: 'en',
    hasReducedMotion: true,
  });
  await openFirstProfile(page);
  await tourUnit(page, unitId, 0, visit);
  expect(findings).toEqual([]);
});
