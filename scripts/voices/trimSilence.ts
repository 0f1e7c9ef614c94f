import {
  countSamples,
  measureRmsDb,
  splitIntoFrames,
  type Signal,
} from '../audio/signal';

const FRAME_MS = 10;
const SILENCE_THRESHOLD_DB = -32;
// Keeps a weak first or last consonant that lies under the threshold.
const MARGIN_MS = 60;

export function trimSilence(signal: Signal): Signal {
  const thresholdDb = measureRmsDb(signal.samples) + SILENCE_THRESHOLD_DB;
  const isAudible = splitIntoFrames(signal, FRAME_MS).map(
    frame => measureRmsDb(frame) > thresholdDb,
  );
  const startMs = Math.max(0, isAudible.indexOf(true) * FRAME_MS - MARGIN_MS);
  const endMs = (isAudible.lastIndexOf(true) + 1) * FRAME_MS + MARGIN_MS;
  return {
    ...signal,
    samples: signal.samples.slice(
      countSamples(startMs, signal.sampleRate),
      countSamples(endMs, signal.sampleRate),
    ),
  };
}
