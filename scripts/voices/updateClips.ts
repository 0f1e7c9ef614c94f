import {rmSync, writeFileSync} from 'node:fs';
import {convertAudio, getClipPath} from '../audio/audioFiles';
import {assertProgramsInstalled} from '../audio/programs';
import {getDurationMs} from '../audio/signal';
import {LANGUAGES, listVoiceLines} from './lineTable';
import {
  createManifestEntry,
  DURATIONS_PATH,
  getClipStatus,
  listStoredVoiceClipNames,
  MANIFEST_PATH,
  readClipFile,
  readClipTable,
  writeClipTable,
  type ManifestEntry,
} from './manifest';
import {MODEL_SAMPLE_RATE} from './rhvoiceData';
import {assertSynthesizersInstalled, synthesizeClip} from './synthesizeClip';

export function updateClips() {
  const manifest = readClipTable<ManifestEntry>(MANIFEST_PATH);
  const durations = readClipTable<number>(DURATIONS_PATH);
  const clips = LANGUAGES.flatMap(listVoiceLines).map(line => {
    const file = readClipFile(line.clipName);
    const status = getClipStatus(line, file, manifest.get(line.clipName));
    return {line, file, status};
  });

  function saveTables() {
    writeClipTable(MANIFEST_PATH, manifest);
    writeClipTable(DURATIONS_PATH, durations);
  }

  // Saved at once: an interrupted run must not leave clips that pass for recordings.
  function registerClip(clipName: string, entry: ManifestEntry) {
    const signal = convertAudio(getClipPath(clipName), MODEL_SAMPLE_RATE);
    manifest.set(clipName, entry);
    durations.set(clipName, getDurationMs(signal));
    saveTables();
  }

  const usedNames = new Set(clips.map(({line}) => line.clipName));
  const storedNames = [...listStoredVoiceClipNames(), ...manifest.keys()];
  for (const clipName of storedNames.filter(name => !usedNames.has(name))) {
    rmSync(getClipPath(clipName), {force: true});
    manifest.delete(clipName);
    durations.delete(clipName);
  }
  saveTables();

  for (const {line, file, status} of clips) {
    if (file && status === 'newRecording') {
      assertProgramsInstalled(['sox']);
      registerClip(line.clipName, createManifestEntry(line, file, 'recording'));
      console.log(`${line.clipName}: registered as a recording`);
    } else if (status === 'staleRecording') {
      console.error(
        `${line.clipName}: the line changed. Replace or delete the recording.`,
      );
      process.exitCode = 1;
    }
  }

  const outdatedClips = clips.filter(
    ({status}) => status === 'missing' || status === 'stale',
  );
  if (outdatedClips.length > 0) {
    assertSynthesizersInstalled();
  }
  for (const {line, status} of outdatedClips) {
    console.log(`${line.clipName}: ${status}`);
    const file = synthesizeClip(line);
    writeFileSync(getClipPath(line.clipName), file);
    registerClip(line.clipName, createManifestEntry(line, file, 'synthesis'));
  }
  console.log(`Synthesised ${outdatedClips.length} of ${clips.length} clips.`);
}
