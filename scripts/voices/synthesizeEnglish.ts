import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {convertAudio} from '../audio/audioFiles';
import {runProgram} from '../audio/programs';
import type {Signal} from '../audio/signal';
import {runInTemporaryDirectory} from '../audio/temporaryDirectory';
import {MODEL_SAMPLE_RATE} from './rhvoiceData';
import type {EnglishVoice} from './voiceProfiles';

/** Spellings that lead the synthesiser to the right sounds. */
const RESPELLINGS = new Map([
  ['arithmonauts', 'a rithmo nauts'],
  ['danae', 'deny'],
  ['lumi', 'loomy'],
  ['orestis', 'or restiss'],
  ['parallelogram', 'parallel a gram'],
  ['trapezium', 'truh peezy um'],
  ['yoghurt', 'yogurt'],
  ['zephyra', 'zeh feera'],
]);

export function respellEnglish(text: string): string {
  return text
    .replaceAll('’', "'")
    .replace(/[a-z]+/gi, word => RESPELLINGS.get(word.toLowerCase()) ?? word);
}

export function synthesizeEnglish(text: string, voice: EnglishVoice): Signal {
  // Speeding up raises formants, pitch and tempo alike, so the last two are compensated.
  const formatPercentage = (ratio: number) =>
    `${Math.round((100 * ratio) / voice.formantRatio)}`;

  return runInTemporaryDirectory(directory => {
    const textPath = path.join(directory, 'line.txt');
    const wavePath = path.join(directory, 'line.wav');
    writeFileSync(textPath, respellEnglish(text));
    runProgram('RHVoice-test', [
      ...['--profile', voice.modelName, '--quality', 'max'],
      ...['--pitch', formatPercentage(voice.pitchRatio)],
      ...['--rate', formatPercentage(voice.tempo)],
      ...['--input', textPath, '--output', wavePath],
    ]);
    return convertAudio(
      wavePath,
      MODEL_SAMPLE_RATE,
      `gain -6 speed ${voice.formantRatio}`,
    );
  });
}
