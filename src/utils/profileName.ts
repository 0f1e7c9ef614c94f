import {countGraphemes} from 'unicode-segmenter/grapheme';
import {MAX_NAME_LENGTH} from '../config/limits';

// Bounds the stored size of stacked combining marks; the longest emoji has 15 code units.
const MAX_CODE_UNITS = MAX_NAME_LENGTH * 16;

const VISIBLE_CHARACTER_PATTERN = /[^\s\u00AD\u200B-\u200F\u2060-\u206F\u3164]/;

type NameResult =
  {isValid: true; name: string} | {isValid: false; error: 'blank' | 'tooLong'};

export function parseProfileName(input: string): NameResult {
  const name = input.replace(/\s+/g, ' ').trim().normalize('NFC');
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) {
    return {isValid: false, error: 'blank'};
  }
  if (name.length > MAX_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH) {
    return {isValid: false, error: 'tooLong'};
  }
  return {isValid: true, name};
}
