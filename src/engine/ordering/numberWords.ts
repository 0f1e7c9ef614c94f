import type {Message} from '../../types/message';

/** Numbers like 305.040, in which no zero is spoken. The messages have words for these digits only. */
const SPELLABLE_PATTERN = /^[2-9]0[2-9]0[2-9]0$/;

export function isSpellable(value: number): boolean {
  return SPELLABLE_PATTERN.test(String(value));
}

/** Writes a value for which `isSpellable` holds in words. */
export function spellNumber(value: number): Message {
  const [hundredThousands, , thousands, , tens] = String(value);
  return {
    key: 'ordering.words.number',
    values: {hundredThousands, thousands, tens},
  };
}
