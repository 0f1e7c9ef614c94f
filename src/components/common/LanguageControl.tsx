import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useMessages} from '../../hooks/useMessages';
import {updateSettings} from '../../store/saveSlice';
import type {Language} from '../../types/language';
import {SegmentedControl} from './SegmentedControl';

// Each language is named in itself, so that a child who cannot read the other finds it.
const LANGUAGE_OPTIONS: {value: Language; label: string}[] = [
  {value: 'el', label: 'Ελληνικά'},
  {value: 'en', label: 'English'},
];

export function LanguageControl() {
  const dispatch = useAppDispatch();
  const {language, translate} = useMessages();
  return (
    <SegmentedControl
      label={translate('settings.language')}
      testIDPrefix="language"
      options={LANGUAGE_OPTIONS}
      selectedValue={language}
      onSelect={value => dispatch(updateSettings({language: value}))}
    />
  );
}
