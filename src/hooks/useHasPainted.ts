import {useDeferredValue} from 'react';

/** False in a component's first render, then true in a render of low priority. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
