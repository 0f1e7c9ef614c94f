import type {BoxId} from '../../types/games/keypad';
import type {MistakePrediction} from '../../types/marking';
import type {Message, VoiceKey} from '../../types/message';

/** The mathematics of one kind of keypad task. */
export interface KeypadForm<Task> {
  listBoxIds(task: Task): BoxId[];
  /** The maximum number of characters in one box. */
  maxLength: number;
  /** The right entries, one per box, in the form that normalizeEntry returns. */
  solveTask(task: Task): string[];
  /** Present where entries other than those of solveTask have the right value. */
  isEquivalent?(task: Task, entries: string[]): boolean;
  predictMistakes(task: Task): MistakePrediction[];
  /** Lists further mistakes that give `entries`, for when no prediction matches. */
  diagnoseWorking?(task: Task, entries: string[]): MistakePrediction[];
  /** The hint for a wrong answer that no mistake explains. */
  getDefaultHintKey(task: Task): VoiceKey;
  describeTask(task: Task): Message;
  describeAnswer(task: Task): Message;
  listCaptions(task: Task): Message[];
}
