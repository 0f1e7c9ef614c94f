import {writeFileSync} from 'node:fs';
import type {EffectId, MusicTrack} from '../../src/types/audio';
import {getEffectClipName, getMusicClipName} from '../../src/voice/clipNames';
import {convertAudio, encodeMp3, getClipPath} from '../audio/audioFiles';
import {measureLoudnessDb, normalizeLoudness} from '../audio/loudness';
import {assertProgramsInstalled} from '../audio/programs';
import {
  countSamples,
  getDurationMs,
  measurePeakDb,
  measureRmsDb,
  type Signal,
} from '../audio/signal';
import {EFFECTS, renderEffect} from './effects';
import {SAMPLE_RATE} from './instruments';
import {renderTrack} from './renderTrack';
import {SCORES} from './scores';

const BITRATE_KBPS = 40;
const MUSIC_LOUDNESS_DB = -18;
const SEAM_MS = 250;

/** Writes the clip, and returns measurements of the decoded file. */
function writeClip(clipName: string, signal: Signal, loudnessDb: number) {
  const clipPath = getClipPath(clipName);
  writeFileSync(
    clipPath,
    encodeMp3(normalizeLoudness(signal, loudnessDb), BITRATE_KBPS),
  );
  const decoded = convertAudio(clipPath, SAMPLE_RATE);
  const {samples} = decoded;
  const treble = convertAudio(decoded, SAMPLE_RATE, 'sinc 4k').samples;
  const seam = samples.subarray(-countSamples(SEAM_MS, SAMPLE_RATE));
  return {
    clipName,
    durationMs: getDurationMs(decoded),
    loudnessDb: Math.round(measureLoudnessDb(decoded)),
    peakDb: Math.round(measurePeakDb(samples)),
    endDb: Math.round(measureRmsDb(seam)),
    above4kHzDb: Math.round(measureRmsDb(treble) - measureRmsDb(samples)),
  };
}

assertProgramsInstalled(['sox', 'lame']);
console.table([
  ...Object.entries(SCORES).map(([track, score]) =>
    writeClip(
      getMusicClipName(track as MusicTrack),
      renderTrack(score),
      MUSIC_LOUDNESS_DB,
    ),
  ),
  ...Object.entries(EFFECTS).map(([effectId, effect]) =>
    writeClip(
      getEffectClipName(effectId as EffectId),
      renderEffect(effect),
      effect.loudnessDb,
    ),
  ),
]);
