import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {AUDIO_DIRECTORY} from '../../../scripts/audio/audioFiles';
import {EFFECTS} from '../../../scripts/music/effects';
import {SCORES} from '../../../scripts/music/scores';
import {LANGUAGES, listVoiceLines} from '../../../scripts/voices/lineTable';
import {
  getClipStatus,
  MANIFEST_PATH,
  readClipFile,
  readClipTable,
  type ManifestEntry,
} from '../../../scripts/voices/manifest';
import {sumNumbers} from '../../../src/utils/numbers';
import {findVoiceClip} from '../../../src/voice/voiceClips';

const lines = LANGUAGES.flatMap(listVoiceLines);
const fileNames = readdirSync(AUDIO_DIRECTORY);

it('has a current clip for every line (if not, run `npm run voices`)', () => {
  const manifest = readClipTable<ManifestEntry>(MANIFEST_PATH);
  const problems = lines.flatMap(line => {
    const {clipName} = line;
    const status = getClipStatus(
      line,
      readClipFile(clipName),
      manifest.get(clipName),
    );
    return status === 'current' ? [] : `${clipName}: ${status}`;
  });
  expect(problems).toEqual([]);
});

it('has one file for each line, track and effect, and no other', () => {
  const expectedNames = [
    ...lines.map(line => line.clipName),
    ...Object.keys(SCORES).map(track => `music_${track}`),
    ...Object.keys(EFFECTS).map(effectId => `effect_${effectId}`),
  ];
  expect(fileNames.sort()).toEqual(
    expectedNames.map(name => `${name}.mp3`).sort(),
  );
});

it('knows a duration for every line that suits the length of its text', () => {
  const implausibleLines = lines.filter(({key, language, text}) => {
    const durationMs = findVoiceClip(key, language)?.durationMs ?? 0;
    return (
      durationMs < text.length * 45 || durationMs > 500 + text.length * 130
    );
  });
  expect(implausibleLines).toEqual([]);
});

it('keeps all audio within 19 MB', () => {
  const sizes = fileNames.map(
    name => statSync(path.join(AUDIO_DIRECTORY, name)).size,
  );
  expect(sumNumbers(sizes)).toBeLessThanOrEqual(19e6);
});
