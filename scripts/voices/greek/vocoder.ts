import FFT from 'fft.js';
import {Random} from 'random';
import {countSamples, type Signal} from '../../audio/signal';
import {MODEL_SAMPLE_RATE} from '../rhvoiceData';
import {CEPSTRUM_LENGTH, FRAME_MS, type Frame} from './acousticModel';
import {interpolateLinearly} from './intonation';

// Properties of the voice model.
const FULL_SCALE_AMPLITUDE = 2 ** 16;
const ALL_PASS_CONSTANT = 0.466;
const BAND_CENTRES_HZ = [500, 1500, 3000, 5000, 7000, 9000, 11000];

const FFT_SIZE = 1024;
const BIN_COUNT = FFT_SIZE / 2 + 1;
const UNVOICED_PERIOD_SAMPLES = 120;
// Leaves room for the band filters' pre-ringing, which would wrap around the FFT.
const EXCITATION_DELAY_SAMPLES = 64;
// Below this the model's unvoiced frames hold only the hum of its recordings.
const HUM_CUTOFF_HZ = 650;
/** Sharpens the formants, which a statistical model averages flat. */
const POSTFILTER_GAIN = 1.4;

export interface VocoderFrame extends Omit<Frame, 'logPitch'> {
  /** Null when unvoiced. */
  pitchHz: number | null;
  gain: number;
}

/** Frequencies are divided by `formantRatio`, which rescales the vocal tract. */
function createBins(formantRatio: number) {
  const bandIndexByHz = BAND_CENTRES_HZ.map((hz, index): [number, number] => [
    hz,
    index,
  ]);
  return Array.from({length: BIN_COUNT}, (_bin, index) => {
    const angle = Math.min(1, index / (BIN_COUNT - 1) / formantRatio) * Math.PI;
    const melAngle =
      angle +
      2 *
        Math.atan2(
          ALL_PASS_CONSTANT * Math.sin(angle),
          1 - ALL_PASS_CONSTANT * Math.cos(angle),
        );
    const phases = Float64Array.from(
      {length: CEPSTRUM_LENGTH},
      (_phase, order) => -order * melAngle,
    );
    const frequencyHz = (angle / Math.PI) * (MODEL_SAMPLE_RATE / 2);
    return {
      frequencyHz,
      cosines: phases.map(Math.cos),
      sines: phases.map(Math.sin),
      bandPosition: interpolateLinearly(
        [[0, 0], ...bandIndexByHz],
        frequencyHz,
      ),
    };
  });
}

type Bins = ReturnType<typeof createBins>;

/** The minimum-phase response of a frame, postfiltered at constant energy. */
function computeResponse({melCepstrum, gain}: VocoderFrame, bins: Bins) {
  const magnitudes = new Float64Array(BIN_COUNT);
  const phases = new Float64Array(BIN_COUNT);
  let originalEnergy = 0;
  let filteredEnergy = 0;
  bins.forEach(({cosines, sines}, index) => {
    const tilt = melCepstrum[0] + melCepstrum[1] * cosines[1];
    let detail = 0;
    let detailPhase = 0;
    for (let order = 2; order < CEPSTRUM_LENGTH; order++) {
      detail += melCepstrum[order] * cosines[order];
      detailPhase += melCepstrum[order] * sines[order];
    }
    magnitudes[index] = Math.exp(tilt + POSTFILTER_GAIN * detail);
    phases[index] = melCepstrum[1] * sines[1] + POSTFILTER_GAIN * detailPhase;
    originalEnergy += Math.exp(2 * (tilt + detail));
    filteredEnergy += magnitudes[index] ** 2;
  });
  const scale =
    (gain / FULL_SCALE_AMPLITUDE) * Math.sqrt(originalEnergy / filteredEnergy);
  return {magnitudes: magnitudes.map(value => value * scale), phases};
}

function getNoiseAmplitude(
  frame: VocoderFrame,
  {bandPosition, frequencyHz}: Bins[number],
): number {
  if (frame.pitchHz === null) {
    return Math.min(1, frequencyHz / HUM_CUTOFF_HZ) ** 3;
  }
  const lowerDb = frame.bandAperiodicityDb[Math.floor(bandPosition)];
  const upperDb = frame.bandAperiodicityDb[Math.ceil(bandPosition)];
  const decibels = lowerDb + (upperDb - lowerDb) * (bandPosition % 1);
  return Math.min(1, 10 ** (decibels / 10));
}

/** Filters one pulse and one burst of noise per pitch period, and overlap-adds them. */
export function renderFrames(
  frames: VocoderFrame[],
  formantRatio: number,
): Signal {
  const bins = createBins(formantRatio);
  const fft = new FFT(FFT_SIZE);
  const getNoiseSample = new Random('vocoder').normal();
  const frameLength = countSamples(FRAME_MS, MODEL_SAMPLE_RATE);
  const samples = new Float32Array(frames.length * frameLength + FFT_SIZE);
  const noise = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  const waveform = new Float64Array(2 * FFT_SIZE);

  for (let time = 0; time < frames.length * frameLength;) {
    const frame = frames[Math.floor(time / frameLength)];
    const period =
      frame.pitchHz === null
        ? UNVOICED_PERIOD_SAMPLES
        : MODEL_SAMPLE_RATE / frame.pitchHz;
    const startIndex = Math.floor(time);
    noise
      .fill(0)
      .set(
        Array.from({length: Math.round(period)}, getNoiseSample),
        EXCITATION_DELAY_SAMPLES,
      );
    fft.realTransform(spectrum, noise);

    // The fractional part keeps a high pitch free of rounding jitter.
    const pulseDelay = EXCITATION_DELAY_SAMPLES + time - startIndex;
    const {magnitudes, phases} = computeResponse(frame, bins);
    for (let index = 0; index < BIN_COUNT; index++) {
      const noiseAmplitude = getNoiseAmplitude(frame, bins[index]);
      const pulseAmplitude = Math.sqrt((1 - noiseAmplitude ** 2) * period);
      const delayPhase = (-2 * Math.PI * index * pulseDelay) / FFT_SIZE;
      const real =
        noiseAmplitude * spectrum[2 * index] +
        pulseAmplitude * Math.cos(delayPhase);
      const imaginary =
        noiseAmplitude * spectrum[2 * index + 1] +
        pulseAmplitude * Math.sin(delayPhase);
      const filterReal = magnitudes[index] * Math.cos(phases[index]);
      const filterImaginary = magnitudes[index] * Math.sin(phases[index]);
      spectrum[2 * index] = real * filterReal - imaginary * filterImaginary;
      spectrum[2 * index + 1] = real * filterImaginary + imaginary * filterReal;
    }
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(waveform, spectrum);
    for (let index = 0; index < FFT_SIZE; index++) {
      samples[startIndex + index] += waveform[2 * index];
    }
    time += period;
  }
  return {samples, sampleRate: MODEL_SAMPLE_RATE};
}
