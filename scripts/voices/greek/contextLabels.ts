import type {Segment} from './segments';
import {isVowel} from './transcribeWord';

// The fields are those of RHVoice's Esperanto labelling.xml.
const PAUSE_NAME = 'pau';
const PAUSE_CONTEXT =
  '@x_x/A:x_x/B:x-x@x-x&x-x#x-x$x-x;x/C:x+x/D:x_x/E:x+x@x+x&x+x#x+x/F:x_x/G:0_0/H:x=x^x=x|0/I:0=0/J:14+6-1';

// Every syllable is placed mid-phrase, where the model speaker articulates best.
// Stress and intonation are applied afterwards.
const SYLLABLE_POSITION = '@1-1&6-9#3-4$1-1';
const WORD_POSITION =
  '/D:content_2/E:content+3@3+4&3+3#1+1/F:content_2/G:0_0/H:14=6^1=2|0/I:10=4/J:24+10-2';
const TYPICAL_SYLLABLE_LENGTH = 2;

function formatContext(segments: Segment[], segment: Segment): string {
  const getSyllable = (offset: number) =>
    segments.filter(
      ({syllableIndex}) => syllableIndex === segment.syllableIndex + offset,
    );
  const syllable = getSyllable(0);
  const phoneIndex = syllable.indexOf(segment);
  const vowel = syllable.find(({phone}) => isVowel(phone));
  return [
    `@${phoneIndex + 1}_${syllable.length - phoneIndex}`,
    `/A:1_${getSyllable(-1).length}`,
    `/B:1-${syllable.length}${SYLLABLE_POSITION};${vowel?.spectrumName}`,
    `/C:1+${getSyllable(1).length || TYPICAL_SYLLABLE_LENGTH}`,
    WORD_POSITION,
  ].join('');
}

/** Returns the HTS full-context labels of a phrase, with a pause at each end. */
export function listContextLabels(
  segments: Segment[],
  nameField: 'transitionName' | 'spectrumName',
): string[] {
  const names = [
    PAUSE_NAME,
    ...segments.map(segment => segment[nameField]),
    PAUSE_NAME,
  ];
  return names.map((name, index) => {
    const getName = (offset: number) => names[index + offset] ?? 'x';
    const segment = segments[index - 1];
    const context = segment ? formatContext(segments, segment) : PAUSE_CONTEXT;
    return `${getName(-2)}^${getName(-1)}-${name}+${getName(1)}=${getName(2)}${context}`;
  });
}
