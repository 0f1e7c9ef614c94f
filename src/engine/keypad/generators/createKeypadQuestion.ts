import type {KeypadQuestion, KeypadTask} from '../../../types/games/keypad';
import type {Message} from '../../../types/message';
import {getForm} from '../getForm';

export function createKeypadQuestion(
  key: string,
  task: KeypadTask,
  prompt: Message,
): KeypadQuestion {
  const expression = getForm(task.kind).describeTask(task);
  return {gameType: 'keypad', key, prompt, expression, task};
}
