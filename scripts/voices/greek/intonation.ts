import type {Tune} from './splitPhrases';

/** A vowel's extent in frames from the start of its phrase. */
export interface VowelSpan {
  start: number;
  end: number;
  isStressed: boolean;
}

type PitchTarget = [frameIndex: number, semitones: number];

const SMOOTHING_RADIUS_FRAMES = 5;
const DOWNSTEP_SEMITONES = 0.5;

function getFrameAt({start, end}: VowelSpan, fraction: number): number {
  return start + (end - start) * fraction;
}

/** L*+H: low as the stressed vowel starts, high early in the following vowel. */
function listPrenuclearTargets(
  vowels: VowelSpan[],
  accent: VowelSpan,
  peakSemitones: number,
): PitchTarget[] {
  const nextVowel = vowels[vowels.indexOf(accent) + 1];
  const peakIndex = nextVowel.isStressed
    ? getFrameAt(accent, 0.8)
    : getFrameAt(nextVowel, 0.1);
  return [
    [accent.start, -0.8],
    [peakIndex, peakSemitones],
  ];
}

function listNuclearTargets(
  tune: Tune,
  nucleus: VowelSpan,
  lastVowel: VowelSpan,
): PitchTarget[] {
  const {end} = lastVowel;
  const isFinal = nucleus === lastVowel;
  const turnIndex = getFrameAt(nucleus, isFinal ? 0.3 : 0.6);
  // prettier-ignore
  const targetsByTune: Record<Tune, PitchTarget[]> = {
    statement: [[nucleus.start, 1.5], [getFrameAt(nucleus, 0.25), 1.5], [getFrameAt(nucleus, 0.95), isFinal ? -3.5 : -2], [end, -4]],
    exclamation: [[nucleus.start, 2], [turnIndex, 5.5], [getFrameAt(lastVowel, isFinal ? 0.9 : 0.3), -2], [end, -3.5]],
    continuation: [[nucleus.start, -0.5], [turnIndex, -0.5], [end, 3]],
    suspension: [[nucleus.start, 0], [turnIndex, 2], [end, 1]],
    polarQuestion: [[nucleus.start, -1.5], [turnIndex, -2], [getFrameAt(lastVowel, isFinal ? 0.85 : 0.4), 6.5], [end, isFinal ? 6 : 2]],
    contentQuestion: [[nucleus.start, -1], [turnIndex, -2.5], [getFrameAt(lastVowel, 0.4), -2], [end, 2.5]],
  };
  return targetsByTune[tune];
}

function listPitchTargets(tune: Tune, vowels: VowelSpan[]): PitchTarget[] {
  const lastVowel = vowels[vowels.length - 1];
  const accents = vowels.filter(vowel => vowel.isStressed);
  const nucleus = accents.pop() ?? lastVowel;
  // After a question word the pitch falls, with no further accent.
  const pitchAccents =
    tune === 'contentQuestion' ? accents.slice(0, 1) : accents;
  const firstPeak = ['contentQuestion', 'exclamation'].includes(tune) ? 5 : 4;
  return [
    [-1, 0],
    ...pitchAccents.flatMap((accent, index) =>
      listPrenuclearTargets(
        vowels,
        accent,
        Math.max(2, firstPeak - index * DOWNSTEP_SEMITONES),
      ),
    ),
    ...listNuclearTargets(tune, nucleus, lastVowel),
  ];
}

export function interpolateLinearly(
  points: [x: number, y: number][],
  x: number,
): number {
  const index = points.findLastIndex(([pointX]) => pointX <= x);
  const [startX, startY] = points[index];
  const [endX, endY] = points[index + 1] ?? [Infinity, startY];
  return startY + ((endY - startY) * (x - startX)) / (endX - startX);
}

/** A moving average that skips null values. */
export function smoothValues(values: (number | null)[]): number[] {
  return values.map((_, index) => {
    const neighbours = values
      .slice(
        Math.max(0, index - SMOOTHING_RADIUS_FRAMES),
        index + SMOOTHING_RADIUS_FRAMES + 1,
      )
      .filter(value => value !== null);
    const sum = neighbours.reduce((total, value) => total + value, 0);
    return sum / Math.max(1, neighbours.length);
  });
}

/** Returns each frame's pitch, in semitones from the speaker's base pitch. */
export function createPitchContour(
  tune: Tune,
  vowels: VowelSpan[],
  frameCount: number,
): number[] {
  const targets = listPitchTargets(tune, vowels);
  return smoothValues(
    Array.from({length: frameCount}, (_, index) =>
      interpolateLinearly(targets, index),
    ),
  );
}
