import {countSamples} from '../audio/signal';

export const SAMPLE_RATE = 32000;

type Overtone = [frequencyRatio: number, amplitude: number, decayMs: number];

interface Instrument {
  overtones: Overtone[];
  attackMs: number;
  releaseMs: number;
  /** The peak deviation, as a fraction of the frequency. */
  vibratoDepth?: number;
}

const VIBRATO_HZ = 5;
const MAX_OVERTONE_HZ = 9000;

// prettier-ignore
const INSTRUMENTS = {
  lyre: {attackMs: 4, releaseMs: 700, overtones: [[1, 1, 750], [2, 0.45, 420], [3.002, 0.22, 260], [4.005, 0.1, 160], [5.01, 0.05, 100]]},
  harp: {attackMs: 6, releaseMs: 900, overtones: [[1, 1, 800], [2, 0.3, 380], [3, 0.09, 200]]},
  musicBox: {attackMs: 3, releaseMs: 900, overtones: [[1, 1, 900], [2, 0.14, 450], [5.4, 0.05, 90]]},
  marimba: {attackMs: 3, releaseMs: 300, overtones: [[1, 1.2, 330], [3.98, 0.22, 70], [9.2, 0.04, 20]]},
  celesta: {attackMs: 3, releaseMs: 800, overtones: [[1, 0.8, 750], [1.003, 0.2, 900], [2, 0.2, 400], [4.01, 0.1, 170]]},
  flute: {attackMs: 70, releaseMs: 170, vibratoDepth: 0.003, overtones: [[1, 0.6, 2600], [2, 0.13, 2000], [3, 0.05, 1500]]},
  pad: {attackMs: 550, releaseMs: 650, overtones: [[0.997, 0.35, 5000], [1.002, 0.65, 5000], [2.003, 0.25, 3500], [2.996, 0.08, 2500]]},
  bass: {attackMs: 12, releaseMs: 250, overtones: [[1, 1, 900], [2, 0.5, 600], [3, 0.18, 350]]},
  woodBlock: {attackMs: 1, releaseMs: 50, overtones: [[1, 1, 22], [2.6, 0.3, 9]]},
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;

export interface Note {
  instrumentName: InstrumentName;
  /** In scientific pitch notation, such as "F#4" or "Bb3". */
  pitch: string;
  startMs: number;
  durationMs: number;
  gain: number;
}

function getFrequency(pitch: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(pitch);
  if (!match) {
    throw new Error(`Invalid pitch "${pitch}".`);
  }
  const [, letter, accidental, octave] = match;
  const midiNumber =
    12 * (Number(octave) + 1) +
    'C D EF G A B'.indexOf(letter) +
    ({'#': 1, b: -1}[accidental] ?? 0);
  return 440 * 2 ** ((midiNumber - 69) / 12);
}

export function getNoteEndMs(note: Note): number {
  return (
    note.startMs + note.durationMs + INSTRUMENTS[note.instrumentName].releaseMs
  );
}

/** Adds `note` to `samples` by additive synthesis. */
export function mixNote(samples: Float32Array, note: Note) {
  const instrument: Instrument = INSTRUMENTS[note.instrumentName];
  const {overtones, attackMs, releaseMs, vibratoDepth = 0} = instrument;
  const frequency = getFrequency(note.pitch);
  const audibleOvertones = overtones.filter(
    ([ratio]) => ratio * frequency < MAX_OVERTONE_HZ,
  );
  const startIndex = countSamples(note.startMs, SAMPLE_RATE);
  const totalMs = note.durationMs + releaseMs;
  const sampleCount = countSamples(totalMs, SAMPLE_RATE);

  for (let index = 0; index < sampleCount; index++) {
    const seconds = index / SAMPLE_RATE;
    const timeMs = seconds * 1000;
    const envelope =
      Math.min(1, timeMs / attackMs) *
      Math.min(1, (totalMs - timeMs) / releaseMs) ** 2;
    const vibrato =
      (vibratoDepth / VIBRATO_HZ) *
      Math.sin(2 * Math.PI * VIBRATO_HZ * seconds);
    const phase = frequency * (2 * Math.PI * seconds + vibrato);
    let value = 0;
    for (const [ratio, amplitude, decayMs] of audibleOvertones) {
      value +=
        amplitude * Math.exp(-timeMs / decayMs) * Math.sin(ratio * phase);
    }
    samples[startIndex + index] += note.gain * envelope * value;
  }
}
