import {convertAudio} from './audioFiles';
import {
  convertDecibelsToGain,
  measurePeakDb,
  measureRmsDb,
  splitIntoFrames,
  type Signal,
} from './signal';

// Approximates the K-weighting of ITU-R BS.1770.
const WEIGHTING_EFFECTS = 'highpass 38 0.5q treble 4 1500 1s';
const FRAME_MS = 20;
const GATE_DB = -15;
const MAX_PEAK_DB = -1.5;

/** The weighted level of the frames that are not silent, in dBFS. */
export function measureLoudnessDb(signal: Signal): number {
  const weighted = convertAudio(signal, signal.sampleRate, WEIGHTING_EFFECTS);
  const thresholdDb = measureRmsDb(weighted.samples) + GATE_DB;
  const levelsDb = splitIntoFrames(weighted, FRAME_MS)
    .map(measureRmsDb)
    .filter(levelDb => levelDb > thresholdDb);
  return measureRmsDb(Float32Array.from(levelsDb, convertDecibelsToGain));
}

/** Scales `signal` to `targetDb`, or as near as its peak allows. */
export function normalizeLoudness(signal: Signal, targetDb: number): Signal {
  const gain = convertDecibelsToGain(
    Math.min(
      targetDb - measureLoudnessDb(signal),
      MAX_PEAK_DB - measurePeakDb(signal.samples),
    ),
  );
  return {...signal, samples: signal.samples.map(sample => sample * gain)};
}
