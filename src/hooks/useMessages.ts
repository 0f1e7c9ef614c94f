import {createContext} from 'react';
import type {Language} from '../types/language';
import type {Translate} from '../types/message';
import {useRequiredContext} from './useRequiredContext';

interface MessageSource {
  language: Language;
  translate: Translate;
}

export const MessagesContext = createContext<MessageSource | null>(null);

export function useMessages(): MessageSource {
  return useRequiredContext(MessagesContext, 'MessagesContext');
}
