import type {EffectId} from '../../src/types/audio';
import {countSamples, type Signal} from '../audio/signal';
import {
  getNoteEndMs,
  mixNote,
  SAMPLE_RATE,
  type InstrumentName,
} from './instruments';

interface Effect {
  instrumentName: InstrumentName;
  pitches: string[];
  stepMs: number;
  loudnessDb: number;
}

const NOTE_GAIN = 0.1;

// prettier-ignore
export const EFFECTS: Record<EffectId, Effect> = {
  key: {instrumentName: 'woodBlock', pitches: ['A5'], stepMs: 50, loudnessDb: -28},
  snap: {instrumentName: 'woodBlock', pitches: ['D5', 'D6'], stepMs: 45, loudnessDb: -26},
  right: {instrumentName: 'marimba', pitches: ['C5', 'E5', 'G5', 'C6'], stepMs: 60, loudnessDb: -23},
  // Soft and rising like a question, because nothing scolds.
  retry: {instrumentName: 'marimba', pitches: ['G4', 'A4'], stepMs: 140, loudnessDb: -26},
  star: {instrumentName: 'celesta', pitches: ['G5', 'D6', 'G6'], stepMs: 40, loudnessDb: -24},
  unlock: {instrumentName: 'lyre', pitches: ['G4', 'C5', 'D5', 'E5', 'G5', 'C6', 'E6'], stepMs: 75, loudnessDb: -22},
};

export function renderEffect({
  instrumentName,
  pitches,
  stepMs,
}: Effect): Signal {
  const notes = pitches.map((pitch, index) => ({
    instrumentName,
    pitch,
    startMs: index * stepMs,
    durationMs: stepMs,
    gain: NOTE_GAIN,
  }));
  const samples = new Float32Array(
    countSamples(Math.max(...notes.map(getNoteEndMs)), SAMPLE_RATE),
  );
  notes.forEach(note => mixNote(samples, note));
  return {samples, sampleRate: SAMPLE_RATE};
}
