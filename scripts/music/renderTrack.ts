import {convertAudio} from '../audio/audioFiles';
import {countSamples, type Signal} from '../audio/signal';
import {
  mixNote,
  SAMPLE_RATE,
  type InstrumentName,
  type Note,
} from './instruments';
import {CHORDS, type Bar, type Score} from './scores';

const GAINS = {lead: 0.11, arpeggio: 0.05, bass: 0.055, pad: 0.016};
const OFFBEAT_GAIN = 0.8;
const TAIL_MS = 4000;
const FINAL_NOTE_MS = 900;

/** The times are relative to the start of the bar. */
function listBarNotes(
  [chordName, melody]: Bar,
  leadName: InstrumentName,
  {arpeggio, arpeggioName, stepMs}: Score,
): Note[] {
  const createNote = (
    instrumentName: InstrumentName,
    pitch: string,
    stepIndex: number,
    stepCount: number,
    gain: number,
  ): Note => ({
    instrumentName,
    pitch,
    startMs: stepIndex * stepMs,
    durationMs: stepCount * stepMs,
    gain: stepIndex === 0 ? gain : gain * OFFBEAT_GAIN,
  });

  const tokens = melody.split(' ');
  if (tokens.length !== arpeggio.length) {
    throw new Error(`Bar "${melody}" does not have ${arpeggio.length} steps.`);
  }
  const countSteps = (index: number) =>
    [...tokens.slice(index + 1), 'end'].findIndex(token => token !== '-') + 1;
  const chord = CHORDS[chordName];
  const [bassPitch, ...padPitches] = chord;
  return [
    createNote('bass', bassPitch, 0, tokens.length, GAINS.bass),
    ...padPitches.map(pitch =>
      createNote('pad', pitch, 0, tokens.length, GAINS.pad),
    ),
    ...[...arpeggio].flatMap((tone, index) =>
      tone === '-'
        ? []
        : createNote(
            arpeggioName,
            chord[Number(tone)],
            index,
            1,
            GAINS.arpeggio,
          ),
    ),
    ...tokens.flatMap((pitch, index) =>
      pitch === '-'
        ? []
        : createNote(leadName, pitch, index, countSteps(index), GAINS.lead),
    ),
  ];
}

/**
 * MP3 players leave a short gap when they loop. The last bar is one chord that
 * dies away, so the gap falls in a rest.
 */
function reduceToFinalChord(notes: Note[]): Note[] {
  return notes
    .filter(note => note.startMs === 0)
    .map(note => ({
      ...note,
      durationMs: Math.min(note.durationMs, FINAL_NOTE_MS),
    }));
}

export function renderTrack(score: Score): Signal {
  const {theme, halfCadence, bridge, finalCadence} = score;
  const bars = [theme, halfCadence, bridge, theme, finalCadence].flat();
  const barMs = score.arpeggio.length * score.stepMs;
  const loopLength = countSamples(bars.length * barMs, SAMPLE_RATE);
  const drySamples = new Float32Array(
    loopLength + countSamples(TAIL_MS, SAMPLE_RATE),
  );

  bars.forEach((bar, barIndex) => {
    const leadName = bridge.includes(bar)
      ? score.bridgeLeadName
      : score.leadName;
    const notes = listBarNotes(bar, leadName, score);
    const isLastBar = barIndex === bars.length - 1;
    for (const note of isLastBar ? reduceToFinalChord(notes) : notes) {
      mixNote(drySamples, {...note, startMs: barIndex * barMs + note.startMs});
    }
  });

  return convertAudio(
    {samples: drySamples, sampleRate: SAMPLE_RATE},
    SAMPLE_RATE,
    `reverb 55 60 90 0 20 -3 trim 0 ${loopLength}s fade 0 ${loopLength}s 0.2`,
  );
}
