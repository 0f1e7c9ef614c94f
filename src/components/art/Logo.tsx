import {Image} from 'react-native';
import greekLogo from '../../../assets/branding/logo_el.webp';
import englishLogo from '../../../assets/branding/logo_en.webp';
import {useMessages} from '../../hooks/useMessages';
import type {Language} from '../../types/language';

const ASPECT_RATIO = 3.6;

/** Built by `npm run branding`. */
const LOGO_BY_LANGUAGE: Record<Language, number> = {
  el: greekLogo,
  en: englishLogo,
};

interface LogoProps {
  /** The height of the layout box, whose width is 3.6 times it. */
  height: number;
}

export function Logo({height}: LogoProps) {
  const {language, translate} = useMessages();
  return (
    <Image
      source={LOGO_BY_LANGUAGE[language]}
      accessible
      role="img"
      aria-label={translate('common.appName')}
      resizeMode="contain"
      fadeDuration={0}
      style={{height, width: height * ASPECT_RATIO}}
    />
  );
}
