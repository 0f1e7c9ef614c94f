import type {MusicTrack} from '../../src/types/audio';
import type {InstrumentName} from './instruments';

/** The bass note, then three chord tones. */
// prettier-ignore
export const CHORDS = {
  C: ['C3', 'G3', 'C4', 'E4'], Dm: ['D3', 'A3', 'D4', 'F4'], D: ['D3', 'A3', 'D4', 'F#4'],
  Em: ['E3', 'G3', 'B3', 'E4'], E: ['E3', 'G#3', 'B3', 'E4'], F: ['F3', 'A3', 'C4', 'F4'],
  'F#m': ['F#3', 'A3', 'C#4', 'F#4'], G: ['G2', 'G3', 'B3', 'D4'], Gm: ['G2', 'G3', 'Bb3', 'D4'],
  Am: ['A2', 'A3', 'C4', 'E4'], A: ['A2', 'A3', 'C#4', 'E4'], Bb: ['Bb2', 'Bb3', 'D4', 'F4'],
  Bm: ['B2', 'B3', 'D4', 'F#4'],
};

/** `melody` has one token per step: a pitch, or "-" to hold the previous one. */
export type Bar = [chordName: keyof typeof CHORDS, melody: string];

export interface Score {
  stepMs: number;
  leadName: InstrumentName;
  /** Takes the melody in the bridge. */
  bridgeLeadName: InstrumentName;
  arpeggioName: InstrumentName;
  /** One character per step: the index of a chord tone, or "-" for none. */
  arpeggio: string;
  /** The form is theme, half cadence, bridge, theme, final cadence. */
  theme: Bar[];
  halfCadence: Bar[];
  bridge: Bar[];
  finalCadence: Bar[];
}

// prettier-ignore
export const SCORES: Record<MusicTrack, Score> = {
  // C major, in the 7/8 of a kalamatianos.
  menu: {
    stepMs: 290, leadName: 'lyre', bridgeLeadName: 'flute', arpeggioName: 'harp', arpeggio: '1-23-2-',
    theme: [
      ['C', 'C5 - D5 E5 - G5 -'], ['F', 'A5 - G5 F5 - A5 -'], ['C', 'G5 - - E5 - C5 -'],
      ['G', 'D5 - - - - G4 -'], ['Am', 'C5 - D5 E5 - A5 -'], ['F', 'A5 - G5 F5 - E5 -'],
    ],
    halfCadence: [['Dm', 'D5 - E5 F5 - A4 -'], ['G', 'B4 - - D5 - - -']],
    bridge: [
      ['Am', 'E5 - - C5 - A4 -'], ['Em', 'B4 - - G4 - B4 -'], ['F', 'A4 - C5 F5 - E5 D5'], ['C', 'E5 - - - - - -'],
      ['Dm', 'F5 - - D5 - A4 -'], ['Am', 'C5 - - E5 - C5 -'], ['F', 'A4 - B4 C5 - A4 -'], ['G', 'G4 - - - - - -'],
    ],
    finalCadence: [['G', 'D5 - E5 D5 - B4 -'], ['C', 'C5 - - - - - -']],
  },
  // A minor: a lullaby at dusk.
  valley: {
    stepMs: 390, leadName: 'musicBox', bridgeLeadName: 'flute', arpeggioName: 'harp', arpeggio: '-123-2',
    theme: [
      ['Am', 'A4 - B4 C5 - E5'], ['F', 'A5 - - F5 - -'], ['C', 'G5 - E5 C5 - E5'],
      ['G', 'D5 - - - - -'], ['Am', 'A4 - B4 C5 - E5'], ['Dm', 'F5 - - A5 - -'],
    ],
    halfCadence: [['F', 'A5 - G5 F5 - C5'], ['G', 'D5 - - - - -']],
    bridge: [
      ['C', 'E5 - - G5 - -'], ['G', 'D5 - - B4 - -'], ['F', 'C5 - A4 C5 - F5'], ['C', 'E5 - - - - -'],
      ['Dm', 'D5 - - F5 - -'], ['Am', 'E5 - - C5 - -'], ['F', 'A4 - B4 C5 - A4'], ['Em', 'B4 - - - - -'],
    ],
    finalCadence: [['Em', 'G5 - E5 B4 - G4'], ['Am', 'A4 - - - - -']],
  },
  // G major pentatonic.
  forest: {
    stepMs: 290, leadName: 'marimba', bridgeLeadName: 'flute', arpeggioName: 'marimba', arpeggio: '1--2--3-',
    theme: [
      ['G', 'G4 - A4 B4 - D5 - -'], ['Em', 'E5 - G5 E5 - B4 - -'], ['C', 'E5 - - G5 - E5 D5 -'],
      ['D', 'A4 - - D5 - - - -'], ['G', 'G4 - A4 B4 - D5 - -'], ['Em', 'E5 - G5 A5 - G5 - -'],
    ],
    halfCadence: [['Am', 'E5 - - A4 - B4 A4 -'], ['D', 'D5 - - - - - - -']],
    bridge: [
      ['Em', 'B4 - - - E5 - - -'], ['C', 'G5 - - E5 - - D5 -'], ['G', 'B4 - - D5 - - B4 -'], ['D', 'A4 - - - - - - -'],
      ['Em', 'G4 - - - B4 - - -'], ['C', 'E5 - - G5 - - E5 -'], ['Am', 'A4 - - B4 - - E5 -'], ['D', 'D5 - - - - - - -'],
    ],
    finalCadence: [['D', 'D5 - - A4 - B4 A4 -'], ['G', 'G4 - - - - - - -']],
  },
  // A waltz in A major.
  city: {
    stepMs: 330, leadName: 'celesta', bridgeLeadName: 'lyre', arpeggioName: 'musicBox', arpeggio: '1-2-3-',
    theme: [
      ['A', 'A4 B4 C#5 - E5 -'], ['F#m', 'A5 - - - F#5 -'], ['D', 'F#5 G#5 A5 - F#5 -'],
      ['E', 'E5 - - - B4 -'], ['A', 'A4 B4 C#5 - E5 -'], ['D', 'A5 - B5 - A5 -'],
    ],
    halfCadence: [['Bm', 'F#5 - D5 - B4 -'], ['E', 'E5 - - - - -']],
    bridge: [
      ['F#m', 'C#5 - - - F#5 -'], ['D', 'D5 - - - A4 -'], ['Bm', 'B4 C#5 D5 - F#5 -'], ['A', 'E5 - - - C#5 -'],
      ['D', 'D5 - F#5 - A5 -'], ['A', 'E5 - - - C#5 -'], ['Bm', 'D5 C#5 B4 - A4 -'], ['E', 'G#4 - - - B4 -'],
    ],
    finalCadence: [['E', 'G#5 - E5 - G#5 -'], ['A', 'A5 - - - - -']],
  },
  // D Lydian.
  islands: {
    stepMs: 380, leadName: 'flute', bridgeLeadName: 'celesta', arpeggioName: 'harp', arpeggio: '-12321',
    theme: [
      ['D', 'D5 - E5 F#5 - A5'], ['E', 'G#5 - - E5 - -'], ['D', 'F#5 - - A4 - D5'],
      ['E', 'B4 - - - - -'], ['Bm', 'D5 - E5 F#5 - B5'], ['F#m', 'A5 - - F#5 - -'],
    ],
    halfCadence: [['E', 'G#5 - F#5 E5 - B4'], ['A', 'C#5 - - - - -']],
    bridge: [
      ['Bm', 'F#5 - - B5 - -'], ['F#m', 'A5 - F#5 C#5 - -'], ['D', 'D5 - F#5 A5 - -'], ['A', 'E5 - - - - -'],
      ['Bm', 'D5 - - F#5 - -'], ['E', 'G#5 - B5 G#5 - -'], ['F#m', 'A5 - F#5 C#5 - -'], ['A', 'E5 - - - - -'],
    ],
    finalCadence: [['A', 'E5 - F#5 E5 - C#5'], ['D', 'D5 - - - - -']],
  },
  // D minor, at the pace of a slow hasapiko.
  mountain: {
    stepMs: 310, leadName: 'lyre', bridgeLeadName: 'flute', arpeggioName: 'marimba', arpeggio: '--2-1-32',
    theme: [
      ['Dm', 'D4 - - E4 F4 - A4 -'], ['Bb', 'D5 - - - Bb4 - - -'], ['F', 'C5 - - Bb4 A4 - F4 -'],
      ['C', 'G4 - - - - - - -'], ['Dm', 'D4 - - E4 F4 - A4 -'], ['Gm', 'D5 - - C5 Bb4 - G4 -'],
    ],
    halfCadence: [['Bb', 'F4 - - G4 Bb4 - D5 -'], ['C', 'C5 - - - - - - -']],
    bridge: [
      ['F', 'A4 - - - C5 - F5 -'], ['C', 'E5 - - - C5 - - -'], ['Bb', 'D5 - - - F5 - D5 -'], ['F', 'C5 - - - - - - -'],
      ['Gm', 'Bb4 - - - D5 - G5 -'], ['Dm', 'F5 - - - D5 - - -'], ['Gm', 'D5 - - C5 Bb4 - G4 -'], ['A', 'A4 - - - - - - -'],
    ],
    finalCadence: [['A', 'A4 - - Bb4 A4 - C#5 -'], ['Dm', 'D5 - - - - - - -']],
  },
};
