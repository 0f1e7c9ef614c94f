import type {ReactNode} from 'react';
import {MaxFontScaleContext} from '../../hooks/useMaxFontScale';
import {useMetrics} from '../../hooks/useMetrics';

const PHONE_MAX_FONT_SCALE = 1.3;
const TABLET_MAX_FONT_SCALE = 1.6;

interface FontScaleLimitProps {
  children: ReactNode;
}

/** Limits the growth of text in a layout that cannot reflow: beside a board, or in a table. */
export function FontScaleLimit({children}: FontScaleLimitProps) {
  const {isPhone} = useMetrics();
  return (
    <MaxFontScaleContext
      value={isPhone ? PHONE_MAX_FONT_SCALE : TABLET_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
