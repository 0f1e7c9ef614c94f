import type {Marking} from '../types/marking';

/** Replaces the draft of `state`. A hint stays while the child corrects the answer; an "unfinished" message does not. */
export function editDraft<
  State extends {draft: unknown; marking: Marking | null},
>(state: State, draft: State['draft']): State {
  const marking = state.marking?.verdict === 'wrong' ? state.marking : null;
  return {...state, draft, marking};
}
