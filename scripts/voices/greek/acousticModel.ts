import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {runProgram} from '../../audio/programs';
import {getVoiceModelPath} from '../rhvoiceData';
import {runInTemporaryDirectory} from '../../audio/temporaryDirectory';
import {decodeFloats} from '../../audio/signal';

export const GREEK_MODEL_NAME = 'spomenka';
export const FRAME_MS = 5;
export const CEPSTRUM_LENGTH = 31;
const BAND_COUNT = 7;
const LABEL_TIME_UNITS_PER_MS = 10_000;

export interface Frame {
  melCepstrum: Float32Array;
  bandAperiodicityDb: Float32Array;
  /** The natural logarithm of the model's own pitch, or null when unvoiced. */
  logPitch: number | null;
}

/** Returns the frames that the voice model generates for each label. */
export function generateFrames(labels: string[]): Frame[][] {
  return runInTemporaryDirectory(directory => {
    const getPath = (name: string) => path.join(directory, name);
    writeFileSync(getPath('labels'), `${labels.join('\n')}\n`);
    runProgram('hts_engine', [
      ...['-m', getVoiceModelPath(GREEK_MODEL_NAME)],
      // The engine's waveform is unused, so it renders one sample a frame.
      ...['-s', `${1000 / FRAME_MS}`, '-p', '1'],
      ...['-od', getPath('times'), '-om', getPath('cepstra')],
      ...['-of', getPath('pitches'), '-ol', getPath('bands')],
      getPath('labels'),
    ]);

    const readFloats = (name: string) =>
      decodeFloats(readFileSync(getPath(name)));
    const cepstra = readFloats('cepstra');
    const bands = readFloats('bands');
    const frames = Array.from(
      readFloats('pitches'),
      (logPitch, index): Frame => ({
        melCepstrum: cepstra.slice(
          index * CEPSTRUM_LENGTH,
          (index + 1) * CEPSTRUM_LENGTH,
        ),
        bandAperiodicityDb: bands.slice(
          index * BAND_COUNT,
          (index + 1) * BAND_COUNT,
        ),
        logPitch: logPitch > 0 ? logPitch : null,
      }),
    );
    return readFileSync(getPath('times'), 'utf8')
      .trimEnd()
      .split('\n')
      .map(row => {
        const [startIndex, endIndex] = row
          .split(' ', 2)
          .map(time =>
            Math.round(Number(time) / LABEL_TIME_UNITS_PER_MS / FRAME_MS),
          );
        return frames.slice(startIndex, endIndex);
      });
  });
}
