import {useDeferredValue, type ReactNode} from 'react';

interface DeferredProps {
  children: ReactNode;
}

/** Mounts and updates its children at low priority, so that the response to a tap paints first. */
export function Deferred({children}: DeferredProps) {
  return useDeferredValue(children, null);
}
