import type {MessageKey, MistakeId, VoiceKey} from './message';

export interface WrongMarking {
  verdict: 'wrong';
  /** Every mistake that produces the child's answer; empty when none does. */
  mistakeIds: MistakeId[];
  hintKey: VoiceKey;
  /** Identifiers, defined by each board, of the elements that the hint points at. */
  highlights: string[];
}

export type Marking =
  | {verdict: 'right'}
  | {verdict: 'unfinished'; reasonKey: MessageKey}
  | WrongMarking;

/** The answer that one faulty method gives for one question. */
export interface MistakePrediction {
  mistakeId: MistakeId;
  /** Canonical form of the wrong answer: equal answers have equal keys. */
  answerKey: string;
  highlights: string[];
  /** Advice common to a family of mistakes, used when several of them match. */
  familyHintKey?: VoiceKey;
}
