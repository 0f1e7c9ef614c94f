import {advanceSceneUntil, readLabelNumber} from '../driver/navigation';
import {openFirstProfile, playRound, startUnit} from '../driver/play';
import {findVisible, readLabel, tapElement} from '../driver/touch';
import {startAsNewChild} from './screenQueries';
import {setUpBrowser} from './setUpBrowser';

const ADVENTURE_TIMEOUT_MS = 30 * 60 * 1000;

const openApp = setUpBrowser();

test(
  'acceptance 12: a new child plays all 23 units and sees the finale once',
  async () => {
    const page = await openApp({hasReducedMotion: true});
    await startAsNewChild(page, 'Nia');
    for (let unitId = 1; unitId <= 23; unitId++) {
      await startUnit(page, unitId);
      await playRound(page);
      expect(await readLabelNumber(page, 'result-stars')).toBe(3);
      await tapElement(page, 'continue');
      await advanceSceneUntil(
        page,
        unitId < 23 ? 'screen-map' : 'to-be-continued',
      );
    }
    await advanceSceneUntil(page, 'screen-map');

    // A finale that was not recorded as seen would play again before the map.
    await page.reload();
    expect(await readLabel(page, 'profile-card')).toContain('69 αστέρια');
    await openFirstProfile(page);
    await findVisible(page, 'finale-open').waitFor();
  },
  ADVENTURE_TIMEOUT_MS,
);
