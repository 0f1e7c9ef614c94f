export type DigitKey =
  '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

/** Keys that only some boards show. */
export type OptionalKey =
  'separator' | 'previous' | 'next' | 'carry' | 'borrow';

export type InputKey = DigitKey | 'erase' | OptionalKey;
