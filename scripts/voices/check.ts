import path from 'node:path';
import {parseArgs} from 'node:util';
import {convertAudio, getClipPath} from '../audio/audioFiles';
import {assertProgramsInstalled, runProgram} from '../audio/programs';
import type {Signal} from '../audio/signal';
import {runInTemporaryDirectory} from '../audio/temporaryDirectory';
import {LANGUAGES, listVoiceLines, type VoiceLine} from './lineTable';
import {
  measureCharacterErrorRate,
  RECOGNIZER_SAMPLE_RATE,
  recognizeSpeech,
} from './recognizer';

const SAMPLE_SIZE = 30;
const WORST_LINE_COUNT = 20;

type TranscribedLine = VoiceLine & {transcript: string};

/** Evenly spaced story and coach lines. */
function selectSample(lines: VoiceLine[]): VoiceLine[] {
  const dialogue = lines.filter(({key}) => /^(story|coach)\./.test(key));
  return Array.from(
    {length: SAMPLE_SIZE},
    (_, index) => dialogue[Math.floor((index * dialogue.length) / SAMPLE_SIZE)],
  );
}

function synthesizeBaseline({language, text}: VoiceLine): Signal {
  return runInTemporaryDirectory(directory => {
    const wavePath = path.join(directory, 'line.wav');
    runProgram('espeak-ng', ['-v', language, '-w', wavePath, text]);
    return convertAudio(wavePath, RECOGNIZER_SAMPLE_RATE);
  });
}

function measureErrorRate(lines: TranscribedLine[]): number {
  return measureCharacterErrorRate(
    lines.map(line => line.text),
    lines.map(line => line.transcript),
  );
}

function printErrorRate(label: string, lines: TranscribedLine[]) {
  const percentage = (100 * measureErrorRate(lines)).toFixed(1);
  console.log(`${label}: ${percentage}% (n = ${lines.length})`);
}

function printReport(language: string, lines: TranscribedLine[]) {
  printErrorRate(language, lines);
  for (const speaker of new Set(lines.map(line => line.speaker))) {
    printErrorRate(
      `${language} ${speaker}`,
      lines.filter(line => line.speaker === speaker),
    );
  }
  const worstLines = lines
    .toSorted(
      (left, right) => measureErrorRate([right]) - measureErrorRate([left]),
    )
    .slice(0, WORST_LINE_COUNT);
  for (const {clipName, text, transcript} of worstLines) {
    console.log(`  ${clipName}: "${text}" -> "${transcript}"`);
  }
}

const {values} = parseArgs({
  options: {
    baseline: {type: 'boolean'},
    sample: {type: 'boolean'},
    language: {type: 'string', multiple: true, default: LANGUAGES},
  },
});

assertProgramsInstalled(['pocketsphinx_batch', 'sox']);
if (values.baseline) {
  assertProgramsInstalled(['espeak-ng']);
}
for (const language of LANGUAGES.filter(code =>
  values.language.includes(code),
)) {
  const allLines = listVoiceLines(language);
  const lines = values.sample ? selectSample(allLines) : allLines;
  const transcripts = recognizeSpeech(
    lines.map(line =>
      values.baseline ? synthesizeBaseline(line) : getClipPath(line.clipName),
    ),
    language,
  );
  printReport(
    language,
    lines.map((line, index) => ({...line, transcript: transcripts[index]})),
  );
}
