import {createContext, useContext} from 'react';

export const MaxFontScaleContext = createContext(2);

/** The most that the system's text size may enlarge text here. */
export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}
