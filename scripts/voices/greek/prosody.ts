import {convertDecibelsToGain} from '../../audio/signal';
import type {GreekVoice} from '../voiceProfiles';
import {FRAME_MS, type Frame} from './acousticModel';
import {createPitchContour, smoothValues, type VowelSpan} from './intonation';
import type {Segment} from './segments';
import type {Tune} from './splitPhrases';
import {isVowel, type Phone, type PhoneSymbol} from './transcribeWord';
import type {VocoderFrame} from './vocoder';

/** Unstressed durations. Other phones follow the duration that the model gives. */
// prettier-ignore
const DURATION_MS_BY_SYMBOL: Partial<Record<PhoneSymbol, number>> = {
  a: 90, e: 80, o: 82, i: 70, u: 72, θ: 100, x: 95, ç: 90, ð: 65, ɣ: 65, r: 50,
};
// The model speaker reads slowly.
const CONSONANT_SHORTENING = 0.75;
const MAX_CONSONANT_MS = 150;
const STRESS_LENGTHENING = 1.55;
const FINAL_LENGTHENING = 1.4;

// θ and ɣ are weaker than the sounds they are made of. The model's s is piercing.
const GAIN_DB_BY_SYMBOL: Partial<Record<PhoneSymbol, number>> = {
  θ: -6,
  ɣ: -2,
  s: -5,
};
const STRESS_GAIN_DB = 2;
// Removes the room noise of the model's pauses.
const PAUSE_GAIN_DB = -20;

/** The model speaker often ends a word in creak, which a new pitch makes hoarse. */
const SONORANT_APERIODICITY_DB = Float32Array.of(
  -25,
  -15,
  -9,
  -6,
  -3,
  -2,
  -1.5,
);

const PAUSE_MS_BY_TUNE: Record<Tune, number> = {
  continuation: 100,
  suspension: 280,
  statement: 340,
  exclamation: 300,
  polarQuestion: 360,
  contentQuestion: 360,
};
const LEAD_IN_FRAME_COUNT = 8;

interface WeightedFrame extends Frame {
  isVoiced: boolean;
  gainDb: number;
}

function resampleFrames(frames: Frame[], durationMs: number): Frame[] {
  const length = Math.max(1, Math.round(durationMs / FRAME_MS));
  return Array.from(
    {length},
    (_, index) => frames[Math.floor(((index + 0.5) * frames.length) / length)],
  );
}

/** Gives a phone its Greek duration, loudness and voice quality. */
function shapePhone(
  phone: Phone,
  frames: Frame[],
  lengthening: number,
): WeightedFrame[] {
  const {symbol, isStressed} = phone;
  const baseDurationMs =
    DURATION_MS_BY_SYMBOL[symbol] ??
    Math.min(MAX_CONSONANT_MS, frames.length * FRAME_MS * CONSONANT_SHORTENING);
  const durationMs =
    baseDurationMs * lengthening * (isStressed ? STRESS_LENGTHENING : 1);
  const isSonorant = isVowel(phone) || 'mnɲŋlʎ'.includes(symbol);
  return resampleFrames(frames, durationMs).map(frame => ({
    ...frame,
    bandAperiodicityDb: isSonorant
      ? SONORANT_APERIODICITY_DB
      : frame.bandAperiodicityDb,
    isVoiced: isSonorant || frame.logPitch !== null,
    gainDb: isStressed ? STRESS_GAIN_DB : (GAIN_DB_BY_SYMBOL[symbol] ?? 0),
  }));
}

function shapePause(frames: Frame[]): WeightedFrame[] {
  return frames.map(frame => ({
    ...frame,
    isVoiced: false,
    gainDb: PAUSE_GAIN_DB,
  }));
}

/** `labelFrames` holds the frames of each segment, between those of two pauses. */
export function applyProsody(
  tune: Tune,
  segments: Segment[],
  labelFrames: Frame[][],
  voice: GreekVoice,
): VocoderFrame[] {
  const [openingPause, ...segmentFrames] = labelFrames;
  const closingPause = segmentFrames[segments.length];
  const lastVowelIndex = segments.findLastIndex(({phone}) => isVowel(phone));

  const frames = shapePause(openingPause.slice(-LEAD_IN_FRAME_COUNT));
  const vowels: VowelSpan[] = [];
  segments.forEach(({phone}, index) => {
    const lengthening =
      (index === lastVowelIndex ? FINAL_LENGTHENING : 1) / voice.tempo;
    const start = frames.length;
    frames.push(...shapePhone(phone, segmentFrames[index], lengthening));
    if (isVowel(phone)) {
      vowels.push({start, end: frames.length, isStressed: phone.isStressed});
    }
  });
  // The pause is extended at its end, so that the last phone decays at its own speed.
  const pauseFrames = Array.from(
    {length: PAUSE_MS_BY_TUNE[tune] / FRAME_MS},
    (_, index) => closingPause[Math.min(index, closingPause.length - 1)],
  );
  frames.push(...shapePause(pauseFrames));

  const contour = createPitchContour(tune, vowels, frames.length);
  const modelContour = smoothValues(frames.map(frame => frame.logPitch));
  const gainsDb = smoothValues(frames.map(frame => frame.gainDb));
  return frames.map((frame, index) => {
    // The model's small pitch movements around consonants keep the voice from droning.
    const microprosody =
      frame.logPitch === null ? 0 : frame.logPitch - modelContour[index];
    const octaves = (contour[index] * voice.pitchRange) / 12;
    return {
      melCepstrum: frame.melCepstrum,
      bandAperiodicityDb: frame.bandAperiodicityDb,
      pitchHz: frame.isVoiced
        ? voice.pitchHz * 2 ** octaves * Math.exp(microprosody)
        : null,
      gain: convertDecibelsToGain(gainsDb[index]),
    };
  });
}
