import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const UNSHIPPED_SOURCE_PATTERN = /^(dev|test|scripts)[\\/]/;

const HERMES_COMPILER_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertOnlyShippedSources(sourceMapPath: string) {
  const {sections}: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const unshippedSources = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development sources: ${unshippedSources.join(', ')}`,
    );
  }
}

function bundlePlatform(platform: 'android' | 'ios') {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, `index.${platform}.bundle`);
  const bytecodePath = path.join(directory, `index.${platform}.hbc`);
  mkdirSync(directory, {recursive: true});

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${directory}`,
    ],
    {stdio: 'inherit'},
  );
  assertOnlyShippedSources(`${bundlePath}.map`);

  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_BY_HOST[process.platform]}`,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMegabytes.toFixed(2)} MB`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
bundlePlatform('android');
bundlePlatform('ios');
