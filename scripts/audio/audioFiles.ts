import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {runProgram} from './programs';
import {decodeFloats, type Signal} from './signal';
import {runInTemporaryDirectory} from './temporaryDirectory';

export const AUDIO_DIRECTORY = 'assets/audio';

export function getClipPath(clipName: string): string {
  return path.join(AUDIO_DIRECTORY, `${clipName}.mp3`);
}

function runSox(source: Signal | string, outputArguments: string[]): Buffer {
  // -R seeds the dither, so that the same input gives the same bytes.
  if (typeof source === 'string') {
    return runProgram('sox', ['-R', source, ...outputArguments]);
  }
  return runInTemporaryDirectory(directory => {
    const inputPath = path.join(directory, 'input.f32');
    writeFileSync(inputPath, source.samples);
    return runProgram('sox', [
      ...['-R', '-r', `${source.sampleRate}`, '-c', '1', inputPath],
      ...outputArguments,
    ]);
  });
}

/** Passes a signal or an audio file through a chain of SoX `effects`, and resamples it. */
export function convertAudio(
  source: Signal | string,
  sampleRate: number,
  effects = '',
): Signal {
  const output = runSox(source, [
    ...['-t', 'f32', '-r', `${sampleRate}`, '-c', '1', '-'],
    ...effects.split(' ').filter(Boolean),
  ]);
  return {samples: decodeFloats(output), sampleRate};
}

export function writeWave(filePath: string, signal: Signal) {
  runSox(signal, ['-b', '16', '-e', 'signed', filePath]);
}

export function encodeMp3(signal: Signal, bitrateKbps: number): Buffer {
  return runInTemporaryDirectory(directory => {
    const wavePath = path.join(directory, 'input.wav');
    const mp3Path = path.join(directory, 'output.mp3');
    writeWave(wavePath, signal);
    runProgram('lame', [
      ...['--quiet', '-q', '3', '--abr', `${bitrateKbps}`],
      ...['--resample', `${signal.sampleRate / 1000}`, wavePath, mp3Path],
    ]);
    return readFileSync(mp3Path);
  });
}
