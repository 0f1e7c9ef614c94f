import {useMemo, type ReactNode} from 'react';
import {useAppSelector} from '../../hooks/useAppSelector';
import {MessagesContext} from '../../hooks/useMessages';
import {useServices} from '../../hooks/useServices';
import {createTranslator} from '../../i18n/createTranslator';
import {selectSettings} from '../../store/selectors';
import {detectLanguage} from '../../utils/language';

interface MessagesProviderProps {
  children: ReactNode;
}

export function MessagesProvider({children}: MessagesProviderProps) {
  const {deviceLocale} = useServices();
  const language =
    useAppSelector(state => selectSettings(state).language) ??
    detectLanguage(deviceLocale);
  const messageSource = useMemo(
    () => ({language, translate: createTranslator(language)}),
    [language],
  );
  return <MessagesContext value={messageSource}>{children}</MessagesContext>;
}
