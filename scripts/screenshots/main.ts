import {parseArgs} from 'node:util';
import {UNITS} from '../../src/config/units';
import {VIEWPORTS} from '../../test/driver/browser';
import {openFirstProfile} from '../../test/driver/play';
import {tourScenes} from '../../test/driver/sceneTour';
import {
  tourScreens,
  tourUnit,
  type OpenApp,
  type VisitScreen,
} from '../../test/driver/screenTour';
import {waitForPaint} from '../../test/driver/touch';
import {runWithApp} from '../runWithApp';
import {writeContactSheets} from './contactSheet';

const OUTPUT_DIRECTORY = 'dist/screenshots';

const {values: options} = parseArgs({
  options: {
    viewport: {type: 'string', multiple: true, default: ['tablet', 'phone']},
    group: {
      type: 'string',
      multiple: true,
      default: ['screens', 'units', 'scenes'],
    },
    english: {type: 'boolean', default: false},
  },
});

async function captureViewport(open: OpenApp, viewportName: string) {
  const imagePaths: string[] = [];
  const openApp: OpenApp = appOptions =>
    open({
      viewport: VIEWPORTS[viewportName as keyof typeof VIEWPORTS],
      language: options.english ? 'en' : 'el',
      hasReducedMotion: true,
      ...appOptions,
    });

  function createCapture(group: string): VisitScreen {
    return async (page, name) => {
      const path = `${OUTPUT_DIRECTORY}/${viewportName}-${group}/${name}.png`;
      await waitForPaint(page);
      await page.screenshot({path});
      imagePaths.push(path);
    };
  }

  if (options.group.includes('screens')) {
    await tourScreens(openApp, createCapture('screens'));
  }
  if (options.group.includes('units')) {
    const page = await openApp({save: 'expert'});
    await openFirstProfile(page);
    for (const {id} of UNITS) {
      await tourUnit(page, id, 3, (_page, state) =>
        createCapture(state)(page, `unit-${id}`),
      );
    }
    await page.close();
  }
  if (options.group.includes('scenes')) {
    await tourScenes(openApp, createCapture('scenes'));
  }
  await writeContactSheets(imagePaths);
  console.log(
    `${viewportName}: ${imagePaths.length} screenshots in ${OUTPUT_DIRECTORY}`,
  );
}

runWithApp(async open => {
  await Promise.all(
    options.viewport.map(viewportName => captureViewport(open, viewportName)),
  );
});
