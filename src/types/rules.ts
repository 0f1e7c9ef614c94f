import type {InputKey, OptionalKey} from './keypad';
import type {Marking, MistakePrediction, WrongMarking} from './marking';
import type {Message} from './message';

export interface Explanation {
  /** The right answer as a short text; absent where the answer is a drawing. */
  answer?: Message;
  /** One caption per step, at least one. The board draws the step at the same index. */
  captions: Message[];
}

interface KeypadRules<Question, Draft> {
  listOptionalKeys(question: Question): OptionalKey[];
  /** A hardware keyboard can send any key, including those that are not shown. */
  applyKey(question: Question, draft: Draft, key: InputKey): Draft;
}

/** The pure logic of one game type. */
export interface GameRules<Question, Draft> {
  createDraft(question: Question): Draft;
  markDraft(question: Question, draft: Draft): Marking;
  /** Returns the draft that the next try starts from. */
  prepareRetry(question: Question, draft: Draft, marking: WrongMarking): Draft;
  /** `draft` is the child's last answer, or a new draft on a method card. */
  explainAnswer(question: Question, draft: Draft): Explanation;
  /** Lists the faulty methods that give a wrong answer for `question`. */
  predictMistakes(question: Question): MistakePrediction[];
  /** Present for the game types that are answered on the keypad. */
  keypad?: KeypadRules<Question, Draft>;
}
