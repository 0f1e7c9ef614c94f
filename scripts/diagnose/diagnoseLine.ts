import * as v from 'valibot';
import {createTranslator} from '../../src/i18n/createTranslator';
import type {Marking} from '../../src/types/marking';
import type {MistakeId} from '../../src/types/message';
import {InputError} from './InputError';
import {markExercise} from './markExercise';

const translate = createTranslator('el');

const lineSchema = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(undefined, 'The line is not valid JSON.'),
  v.object(
    {
      question: v.string('"question" is not a string.'),
      answer: v.union(
        [v.string(), v.number()],
        '"answer" is not a string or a number.',
      ),
    },
    'The line is not an object with "question" and "answer".',
  ),
);

interface Diagnosis {
  verdict: Marking['verdict'];
  right: string;
  /** Where several mistakes give the answer, the narrowest. `hint` is then what they share. */
  mistake: MistakeId | null;
  hint: string | null;
}

function getHint(marking: Marking): string | null {
  switch (marking.verdict) {
    case 'right':
      return null;
    case 'unfinished':
      return translate(marking.reasonKey);
    case 'wrong':
      return translate(marking.hintKey);
  }
}

export function diagnoseLine(line: string): Diagnosis | {error: string} {
  const exercise = v.safeParse(lineSchema, line);
  if (!exercise.success) {
    return {error: exercise.issues[0].message};
  }
  try {
    const {question, answer} = exercise.output;
    const {marking, expectedText} = markExercise(question, String(answer));
    const mistakeIds = marking.verdict === 'wrong' ? marking.mistakeIds : [];
    return {
      verdict: marking.verdict,
      right: expectedText,
      mistake: mistakeIds[0] ?? null,
      hint: getHint(marking),
    };
  } catch (error) {
    if (error instanceof InputError) {
      return {error: error.message};
    }
    throw error;
  }
}
