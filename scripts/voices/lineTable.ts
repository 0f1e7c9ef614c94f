import {listStoryLines} from '../../src/config/scenes/scenes';
import {greekMessages} from '../../src/i18n/locales/el';
import {englishMessages} from '../../src/i18n/locales/en';
import type {CharacterId} from '../../src/types/cast';
import type {Language} from '../../src/types/language';
import type {VoiceKey} from '../../src/types/message';
import {getVoiceClipName} from '../../src/voice/clipNames';

export interface VoiceLine {
  key: VoiceKey;
  language: Language;
  clipName: string;
  speaker: CharacterId;
  text: string;
}

export const LANGUAGES: Language[] = ['el', 'en'];

const MESSAGES_BY_LANGUAGE = {el: greekMessages, en: englishMessages};

function isVoiceKey(key: string): key is VoiceKey {
  return /^(story|coach|lessons|hints)\.|^mistakes\..+\.hint$/.test(key);
}

function flattenMessages(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

export function listVoiceLines(language: Language): VoiceLine[] {
  const speakerByKey = new Map(
    listStoryLines().map(({key, speaker}) => [key, speaker]),
  );
  return flattenMessages(MESSAGES_BY_LANGUAGE[language]).flatMap(
    ([key, text]) =>
      isVoiceKey(key)
        ? {
            key,
            language,
            clipName: getVoiceClipName(key, language),
            speaker: speakerByKey.get(key) ?? 'lumi',
            text,
          }
        : [],
  );
}
