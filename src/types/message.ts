import type {greekMessages} from '../i18n/locales/el';

export type Messages = typeof greekMessages;

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeyPath<Messages>;

export type MessageValues = Record<string, string | number>;

export interface Message {
  key: MessageKey;
  values?: MessageValues;
}

export type Translate = (key: MessageKey, values?: MessageValues) => string;

/** Keys of the messages that have an audio clip. They take no values. */
export type VoiceKey = Extract<
  MessageKey,
  | `story.${string}`
  | `coach.${string}`
  | `lessons.${string}`
  | `hints.${string}`
  | `mistakes.${string}.hint`
>;

export type MistakeId = keyof Messages['mistakes'];
