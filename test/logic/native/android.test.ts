import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import appConfig from '../../../app.json';
import {dependencies} from '../../../package.json';
import {FONTS} from '../../../src/config/tokens';
import {APP_ID, listXmlElements, readText} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;

const [application] = listXmlElements(MANIFEST_PATH, 'application');
const [activity] = listXmlElements(MANIFEST_PATH, 'activity');
const buildScript = readText('android/app/build.gradle');
const activitySource = readText(
  `${SOURCE_DIRECTORY}/main/java/gr/arithmonauts/app/MainActivity.kt`,
);
const resourcePaths = readdirSync(RESOURCE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
}).filter(resourcePath => path.extname(resourcePath) !== '');

function listPermissions(
  manifestPath: string,
  mergeRule: string | null = null,
) {
  return listXmlElements(manifestPath, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .map(element => element.getAttribute('android:name'));
}

function getNamedValue(resourcePath: string, name: string) {
  return listXmlElements(`${RESOURCE_DIRECTORY}/${resourcePath}`, '*').find(
    element => element.getAttribute('name') === name,
  )?.textContent;
}

describe('identity', () => {
  it.each([
    ['values', 'Arithmonauts'],
    ['values-el', 'Αριθμοναύτες'],
  ])('names the app in %s', (directory, expectedName) => {
    expect(getNamedValue(`${directory}/strings.xml`, 'app_name')).toBe(
      expectedName,
    );
  });

  it('has the application id', () => {
    expect(buildScript).toContain(`applicationId "${APP_ID}"`);
  });

  it('starts the registered component', () => {
    expect(activitySource).toContain(`String = "${appConfig.name}"`);
  });

  it('uses the debug key for the debug build only', () => {
    expect(buildScript.match(/\w+(?= \{[^{}]*signingConfigs\.debug)/g)).toEqual(
      ['debug'],
    );
  });
});

describe('window', () => {
  it('is locked to landscape', () => {
    expect(activity.getAttribute('android:screenOrientation')).toBe(
      'sensorLandscape',
    );
  });

  it('is a game, so that tablets keep the lock', () => {
    expect(application.getAttribute('android:appCategory')).toBe('game');
  });

  it('is not mirrored for right-to-left languages', () => {
    expect(application.getAttribute('android:supportsRtl')).toBe('false');
  });

  it('sets the fragment factory of react-native-screens before restoring state', () => {
    expect(activitySource).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  it('emits the key event that the adapter listens for', () => {
    const eventName = /emitDeviceEvent\("(\w+)"/.exec(activitySource)?.[1];
    expect(readText('platform/hardwareKeys.ts')).toContain(`'${eventName}'`);
  });
});

describe('privacy', () => {
  it.each(['main', 'release'])('asks for no permission in %s', sourceSet => {
    expect(
      listPermissions(`${SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`),
    ).toEqual([]);
  });

  it('has no library that asks for a permission', () => {
    const manifestPaths = Object.keys(dependencies)
      .flatMap(name =>
        ['android', 'ReactAndroid'].map(
          directory =>
            `node_modules/${name}/${directory}/src/main/AndroidManifest.xml`,
        ),
      )
      .filter(manifestPath => existsSync(manifestPath));
    expect(manifestPaths.length).toBeGreaterThan(3);
    expect(
      manifestPaths.flatMap(manifestPath => listPermissions(manifestPath)),
    ).toEqual([]);
  });

  it('removes INTERNET from the merged release manifest', () => {
    expect(
      listPermissions(
        `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`,
        'remove',
      ),
    ).toContain('android.permission.INTERNET');
  });

  it('turns backup off', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes the files directory, which holds the database, from %s',
    sectionName => {
      const reference = application.getAttribute('android:dataExtractionRules');
      const [section] = listXmlElements(
        `${RESOURCE_DIRECTORY}/${reference?.slice(1)}.xml`,
        sectionName,
      );
      const domains = [...section.getElementsByTagName('exclude')].map(
        element => element.getAttribute('domain'),
      );
      expect(domains).toContain('file');
    },
  );
});

describe('resources', () => {
  const clipFileNames = readdirSync('assets/audio');

  it('applies the script that packages audio and fonts', () => {
    expect(buildScript).toContain('apply from: "sharedAssets.gradle"');
  });

  it('gives every clip a name that is a valid resource and not a URL', () => {
    const namePattern = /^(?!http|asset|file)[a-z][a-z\d_]{0,95}\.mp3$/;
    expect(clipFileNames.filter(name => !namePattern.test(name))).toEqual([]);
  });

  it('protects every clip from the resource shrinker', () => {
    const [resources] = listXmlElements(
      `${RESOURCE_DIRECTORY}/raw/gr_arithmonauts_app_keep.xml`,
      'resources',
    );
    const prefixes =
      resources.getAttribute('tools:keep')?.match(/\w+(?=\*)/g) ?? [];
    expect(
      clipFileNames.filter(
        name => !prefixes.some(prefix => name.startsWith(prefix)),
      ),
    ).toEqual([]);
  });

  it.each(Object.values(FONTS))('has a font file named after %s', family => {
    expect(existsSync(`assets/fonts/${family}.ttf`)).toBe(true);
  });

  it('has a file for every image and XML reference', () => {
    const definedReferences = resourcePaths.map(resourcePath => {
      const {dir, name} = path.parse(resourcePath);
      return `@${dir.split('-')[0]}/${name}`;
    });
    const usedReferences = resourcePaths
      .filter(resourcePath => resourcePath.endsWith('.xml'))
      .map(resourcePath => `${RESOURCE_DIRECTORY}/${resourcePath}`)
      .concat(MANIFEST_PATH)
      // The abc_ drawables belong to AppCompat.
      .flatMap(
        filePath =>
          readText(filePath).match(/@(drawable|mipmap|xml)\/(?!abc_)\w+/g) ??
          [],
      );
    expect(usedReferences).toContain('@mipmap/ic_launcher');
    expect(definedReferences).toEqual(expect.arrayContaining(usedReferences));
  });

  it.each([
    ['mdpi', 48],
    ['hdpi', 72],
    ['xhdpi', 96],
    ['xxhdpi', 144],
    ['xxxhdpi', 192],
  ])('has a launcher icon for %s', async (density, size) => {
    const iconPath = `${RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`;
    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: size,
      height: size,
    });
  });

  it.each([
    ['values', 'android:windowBackground'],
    ['values-v31', 'android:windowSplashScreenAnimatedIcon'],
  ])('has a launch screen in %s', (directory, itemName) => {
    expect(getNamedValue(`${directory}/styles.xml`, itemName)).toMatch(
      /^@drawable\/launch_/,
    );
  });
});
