import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {distance} from 'fastest-levenshtein';
import type {Language} from '../../src/types/language';
import {convertAudio, writeWave} from '../audio/audioFiles';
import {runProgram} from '../audio/programs';
import type {Signal} from '../audio/signal';
import {
  removeStressMarks,
  transcribeWord,
  type PhoneSymbol,
} from './greek/transcribeWord';
import {insertPalatalGlides} from './greek/segments';
import {listVoiceLines} from './lineTable';
import {runInTemporaryDirectory} from '../audio/temporaryDirectory';

const MODEL_DIRECTORY =
  process.env.POCKETSPHINX_MODEL_PATH ?? '/usr/share/pocketsphinx/model/en-us';
export const RECOGNIZER_SAMPLE_RATE = 16000;

/** The nearest phones of the American English acoustic model. */
// prettier-ignore
const ARPABET_BY_SYMBOL: Record<PhoneSymbol, string> = {
  a: 'AA', e: 'EH', i: 'IY', o: 'OW', u: 'UW',
  p: 'P', t: 'T', c: 'K', k: 'K', b: 'B', d: 'D', ɟ: 'G', g: 'G',
  f: 'F', θ: 'TH', s: 'S', ç: 'HH', x: 'HH', v: 'V', ð: 'DH', z: 'Z', ʝ: 'Y', ɣ: 'G',
  m: 'M', n: 'N', ɲ: 'N', ŋ: 'NG', l: 'L', ʎ: 'L', r: 'R',
};

function splitIntoWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}

/** Writes a lexicon and a unigram model of the app's Greek. Returns the arguments that select them. */
function writeGreekModel(directory: string): string[] {
  const tokens = listVoiceLines('el').flatMap(({text}) => [
    '<s>',
    ...splitIntoWords(text),
    '</s>',
  ]);
  const countByToken = new Map<string, number>();
  for (const token of tokens) {
    countByToken.set(token, (countByToken.get(token) ?? 0) + 1);
  }
  const unigrams = [...countByToken].map(
    ([token, count]) => `${Math.log10(count / tokens.length)} ${token}`,
  );
  const entries = [...countByToken.keys()]
    .filter(token => !token.startsWith('<'))
    .map(word => {
      const phones = insertPalatalGlides(transcribeWord(word));
      return `${word} ${phones.map(({symbol}) => ARPABET_BY_SYMBOL[symbol]).join(' ')}\n`;
    });

  const modelPath = path.join(directory, 'greek.lm');
  const lexiconPath = path.join(directory, 'greek.dict');
  writeFileSync(
    modelPath,
    `\\data\\\nngram 1=${unigrams.length}\n\n\\1-grams:\n${unigrams.join('\n')}\n\n\\end\\\n`,
  );
  writeFileSync(lexiconPath, entries.join(''));
  return ['-lm', modelPath, '-dict', lexiconPath];
}

const ENGLISH_MODEL_ARGUMENTS = [
  ...['-lm', path.join(MODEL_DIRECTORY, 'en-us.lm.bin')],
  ...['-dict', path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict')],
];

/** Transcribes signals or audio files with PocketSphinx. */
export function recognizeSpeech(
  sources: (Signal | string)[],
  language: Language,
): string[] {
  return runInTemporaryDirectory(directory => {
    sources.forEach((source, index) =>
      writeWave(
        path.join(directory, `${index}.wav`),
        convertAudio(source, RECOGNIZER_SAMPLE_RATE, 'pad 0.2 0.2'),
      ),
    );
    const listPath = path.join(directory, 'inputs.txt');
    const outputPath = path.join(directory, 'transcripts.txt');
    writeFileSync(listPath, sources.map((_, index) => `${index}\n`).join(''));
    runProgram('pocketsphinx_batch', [
      ...['-adcin', 'yes', '-adchdr', '44', '-dither', 'yes', '-seed', '1'],
      ...['-cepdir', directory, '-cepext', '.wav'],
      ...['-ctl', listPath, '-hyp', outputPath],
      ...['-hmm', path.join(MODEL_DIRECTORY, 'en-us')],
      ...(language === 'el'
        ? writeGreekModel(directory)
        : ENGLISH_MODEL_ARGUMENTS),
    ]);
    return readFileSync(outputPath, 'utf8')
      .trimEnd()
      .split('\n')
      .map(row => row.replace(/\s*\(.*\)$/, ''));
  });
}

function normalizeTranscript(text: string): string {
  return removeStressMarks(splitIntoWords(text).join(''));
}

/** Edit distance over expected length, ignoring case, spaces, accents and punctuation. */
export function measureCharacterErrorRate(
  expectedTexts: string[],
  transcripts: string[],
): number {
  const references = expectedTexts.map(normalizeTranscript);
  const errorCount = references.reduce(
    (sum, reference, index) =>
      sum + distance(reference, normalizeTranscript(transcripts[index])),
    0,
  );
  return errorCount / references.join('').length;
}
