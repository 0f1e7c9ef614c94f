import type {ReactNode} from 'react';
import {MaxFontScaleContext} from '../../hooks/useMaxFontScale';
import {useMetrics} from '../../hooks/useMetrics';

const PHONE_MAX_FONT_SCALE = 1.3;
const TABLET_MAX_FONT_SCALE = 1.6;

interface BoardTextLimitProps {
  children: ReactNode;
}

/** Limits the growth of text that shares the screen with a board, which cannot scroll. */
export function BoardTextLimit({children}: BoardTextLimitProps) {
  const {isPhone} = useMetrics();
  return (
    <MaxFontScaleContext
      value={isPhone ? PHONE_MAX_FONT_SCALE : TABLET_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
