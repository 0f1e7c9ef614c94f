import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parseXcodeProject} from '@bacons/xcode/json';
import plist, {type PlistObject} from 'plist';
import sharp from 'sharp';
import {runInTemporaryDirectory} from '../../../scripts/audio/temporaryDirectory';
import {readLineMetrics} from '../../../scripts/fonts/lineMetrics';
import {FONTS} from '../../../src/config/tokens';
import {APP_ID, listXmlElements, readText} from './projectFiles';

interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
  buildPhases?: string[];
  buildSettings?: Record<string, unknown>;
  shellScript?: string;
}

const APP_DIRECTORY = 'ios/Arithmonauts';
const FONT_FILE_NAMES = Object.values(FONTS)
  .map(family => `${family}.ttf`)
  .sort();

const objectsById = parseXcodeProject(
  readText('ios/Arithmonauts.xcodeproj/project.pbxproj'),
).objects as unknown as Record<string, ProjectObject>;
const objects = Object.values(objectsById);
const info = readPropertyList('Info.plist');

function readPropertyList(fileName: string) {
  return plist.parse(readText(`${APP_DIRECTORY}/${fileName}`)) as PlistObject;
}

function resolveIds(ids: string[] = []): ProjectObject[] {
  return ids.map(id => objectsById[id]);
}

function listBuildPhases(): ProjectObject[] {
  return resolveIds(
    objects.find(({isa}) => isa === 'PBXNativeTarget')?.buildPhases,
  );
}

function listPhaseFiles(phaseIsa: string): ProjectObject[] {
  const phase = listBuildPhases().find(({isa}) => isa === phaseIsa);
  return resolveIds(
    resolveIds(phase?.files).flatMap(({fileRef}) => fileRef ?? []),
  );
}

function listImagePaths(imageSetName: string): string[] {
  const directory = `${APP_DIRECTORY}/Images.xcassets/${imageSetName}`;
  const {images}: {images: {filename: string}[]} = JSON.parse(
    readText(`${directory}/Contents.json`),
  );
  return images.map(({filename}) => `${directory}/${filename}`);
}

describe('identity', () => {
  it('is named Arithmonauts by default', () => {
    expect(info.CFBundleDisplayName).toBe('Arithmonauts');
  });

  it('bundles its Greek name', () => {
    const variants = listPhaseFiles('PBXResourcesBuildPhase').find(
      ({name}) => name === 'InfoPlist.strings',
    );
    const greekFile = resolveIds(variants?.children).find(
      ({name}) => name === 'el',
    );
    expect(readText(`ios/${greekFile?.path}`)).toContain(
      '"CFBundleDisplayName" = "Αριθμοναύτες";',
    );
  });

  it('has the bundle id in both configurations', () => {
    expect(
      objects.flatMap(
        ({buildSettings}) => buildSettings?.PRODUCT_BUNDLE_IDENTIFIER ?? [],
      ),
    ).toEqual([APP_ID, APP_ID]);
  });
});

describe('window', () => {
  it.each([
    'UISupportedInterfaceOrientations',
    'UISupportedInterfaceOrientations~ipad',
  ])('allows only landscape in %s', key => {
    expect(info[key]).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('has no right-to-left localisation, so that iOS does not mirror it', () => {
    expect(info.CFBundleLocalizations).toEqual(['el', 'en']);
  });
});

describe('privacy', () => {
  it('asks for no permission and no background mode', () => {
    expect(
      Object.keys(info).filter(key =>
        /UsageDescription|UIBackgroundModes/.test(key),
      ),
    ).toEqual([]);
  });

  it('declares no collection and no tracking', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('excludes Application Support, which holds the database, from backup', () => {
    expect(readText(`${APP_DIRECTORY}/AppDelegate.swift`)).toMatch(
      /\.applicationSupportDirectory.+isExcludedFromBackup = true/s,
    );
  });
});

describe('bundle', () => {
  it.each([
    'PrivacyInfo.xcprivacy',
    'LaunchScreen.storyboard',
    'Images.xcassets',
  ])('includes %s', name => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toContainEqual(
      expect.objectContaining({name}),
    );
  });

  it('links AVFoundation, which the pod of react-native-sound does not', () => {
    expect(listPhaseFiles('PBXFrameworksBuildPhase')).toContainEqual(
      expect.objectContaining({name: 'AVFoundation.framework'}),
    );
  });

  it('compiles the module that forwards hardware keys', () => {
    expect(
      listPhaseFiles('PBXSourcesBuildPhase').map(file => file.path),
    ).toContain('Arithmonauts/HardwareKeys.m');
  });

  it.each(FONT_FILE_NAMES)(
    '%s fits the tightest line height, 1.08 em',
    fileName => {
      const {ascender, descender, unitsPerEm} = readLineMetrics(
        readFileSync(`assets/fonts/${fileName}`),
      );
      expect((ascender - descender) / unitsPerEm).toBeLessThanOrEqual(1.08);
    },
  );

  it('registers every font', () => {
    expect(info.UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  it('copies every clip and font to its top level', () => {
    const phase = listBuildPhases().find(
      ({name}) => name === 'Copy audio and fonts',
    );
    const copiedNames = runInTemporaryDirectory(directory => {
      execFileSync('sh', ['-c', phase?.shellScript ?? ''], {
        env: {
          ...process.env,
          SRCROOT: path.resolve('ios'),
          TARGET_BUILD_DIR: path.dirname(directory),
          UNLOCALIZED_RESOURCES_FOLDER_PATH: path.basename(directory),
        },
      });
      return readdirSync(directory);
    });
    expect(copiedNames.sort()).toEqual(
      [...FONT_FILE_NAMES, ...readdirSync('assets/audio')].sort(),
    );
  });

  it('has an opaque 1024-pixel icon, as the App Store requires', async () => {
    const [iconPath] = listImagePaths('AppIcon.appiconset');
    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it('has the image of its launch screen at both scales', () => {
    const [image] = listXmlElements(
      `${APP_DIRECTORY}/${info.UILaunchStoryboardName}.storyboard`,
      'image',
    );
    const imagePaths = listImagePaths(`${image.getAttribute('name')}.imageset`);
    expect(imagePaths.map(imagePath => existsSync(imagePath))).toEqual([
      true,
      true,
    ]);
  });
});
