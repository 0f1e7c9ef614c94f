import {createSampleSave} from '../../dev/sampleSaves';
import {runMonkey} from '../driver/monkey';
import {storeEntries} from '../driver/storeEntries';
import {setUpBrowser} from './setUpBrowser';

const ACTIONS_PER_SEED = 250;
const SEED_COUNT = Number(process.env.MONKEY_SEEDS ?? 2);

const openApp = setUpBrowser();

test.each(Array.from({length: SEED_COUNT}, (_, index) => index + 1))(
  'random input with seed %i causes no crash, dead end or console error',
  async seed => {
    const page = await openApp({seed});
    await storeEntries(page, createSampleSave('all-open'));
    expect(
      (await runMonkey(page, seed, ACTIONS_PER_SEED)).length,
    ).toBeGreaterThan(1);
  },
);
