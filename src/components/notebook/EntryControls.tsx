import {useMessages} from '../../hooks/useMessages';
import type {InputKey, OptionalKey} from '../../types/keypad';
import type {ExerciseMode} from '../../types/notebook';
import {ActionButton} from '../common/ActionButton';
import {Keypad} from '../game/Keypad';

const ENTRY_KEYS: OptionalKey[] = ['separator'];

interface EntryControlsProps {
  onKey(key: InputKey): void;
  onStart(mode: ExerciseMode): void;
}

export function EntryControls({onKey, onStart}: EntryControlsProps) {
  const {translate} = useMessages();
  return (
    <>
      <Keypad optionalKeys={ENTRY_KEYS} onKey={onKey} />
      <ActionButton
        testID="notebook-watch"
        icon="bulb"
        tone="gold"
        label={translate('notebook.watch')}
        onPress={() => onStart('watch')}
      />
      <ActionButton
        testID="notebook-work"
        icon="pencil"
        label={translate('notebook.work')}
        onPress={() => onStart('work')}
      />
    </>
  );
}
