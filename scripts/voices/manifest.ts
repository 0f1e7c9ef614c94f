import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {AUDIO_DIRECTORY, getClipPath} from '../audio/audioFiles';
import {splitPhrases} from './greek/splitPhrases';
import {LANGUAGES, type VoiceLine} from './lineTable';
import {respellEnglish} from './synthesizeEnglish';
import {VOICES} from './voiceProfiles';

export const MANIFEST_PATH = 'scripts/voices/clipManifest.json';
export const DURATIONS_PATH = 'src/voice/clipDurations.json';

/** Increment after a change to the synthesis code, to regenerate that language. */
const SYNTHESIS_VERSIONS = {el: 1, en: 1};

export interface ManifestEntry {
  /** Of the text and the speaker. */
  lineHash: string;
  /** Of the pronunciation and the voice. Null for a supplied recording. */
  synthesisHash: string | null;
  fileHash: string;
}

type ClipStatus =
  'current' | 'missing' | 'stale' | 'newRecording' | 'staleRecording';

function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 12);
}

function hashLine({speaker, text}: VoiceLine): string {
  return computeHash(`${speaker}:${text}`);
}

function hashSynthesis({language, speaker, text}: VoiceLine): string {
  return computeHash(
    JSON.stringify([
      SYNTHESIS_VERSIONS[language],
      VOICES[language][speaker],
      language === 'el' ? splitPhrases(text) : respellEnglish(text),
    ]),
  );
}

export function createManifestEntry(
  line: VoiceLine,
  file: Buffer,
  origin: 'synthesis' | 'recording',
): ManifestEntry {
  return {
    lineHash: hashLine(line),
    synthesisHash: origin === 'synthesis' ? hashSynthesis(line) : null,
    fileHash: computeHash(file),
  };
}

/** A file that the script did not write is a supplied recording. */
export function getClipStatus(
  line: VoiceLine,
  file: Buffer | null,
  entry: ManifestEntry | undefined,
): ClipStatus {
  if (file === null) {
    return 'missing';
  }
  if (entry?.fileHash !== computeHash(file)) {
    return 'newRecording';
  }
  const isSameLine = entry.lineHash === hashLine(line);
  if (entry.synthesisHash === null) {
    return isSameLine ? 'current' : 'staleRecording';
  }
  return isSameLine && entry.synthesisHash === hashSynthesis(line)
    ? 'current'
    : 'stale';
}

export function readClipFile(clipName: string): Buffer | null {
  const clipPath = getClipPath(clipName);
  return existsSync(clipPath) ? readFileSync(clipPath) : null;
}

export function listStoredVoiceClipNames(): string[] {
  return readdirSync(AUDIO_DIRECTORY)
    .filter(name => LANGUAGES.some(language => name.startsWith(`${language}_`)))
    .map(name => path.basename(name, '.mp3'));
}

export function readClipTable<Value>(filePath: string): Map<string, Value> {
  return new Map(Object.entries(JSON.parse(readFileSync(filePath, 'utf8'))));
}

export function writeClipTable(filePath: string, table: Map<string, unknown>) {
  const entries = [...table.keys()].sort().map(name => [name, table.get(name)]);
  writeFileSync(
    filePath,
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}
