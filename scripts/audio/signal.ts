/** Mono samples from -1 to 1. */
export interface Signal {
  samples: Float32Array;
  sampleRate: number;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measureRmsDb(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

export function measurePeakDb(samples: Float32Array): number {
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  return 20 * Math.log10(peak);
}

export function countSamples(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function getDurationMs({samples, sampleRate}: Signal): number {
  return Math.round((samples.length / sampleRate) * 1000);
}

/** The frames share memory with `samples`. An incomplete last frame is dropped. */
export function splitIntoFrames(
  {samples, sampleRate}: Signal,
  frameMs: number,
): Float32Array[] {
  const frameLength = countSamples(frameMs, sampleRate);
  return Array.from(
    {length: Math.floor(samples.length / frameLength)},
    (_, index) =>
      samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
}

export function decodeFloats(bytes: Buffer): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}
