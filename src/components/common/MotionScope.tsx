import type {ReactNode} from 'react';
import {
  MotionContext,
  useIsMotionEnabled,
} from '../../hooks/useIsMotionEnabled';

interface MotionScopeProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Gives its children their still form while `isEnabled` is false. It never overrides reduce motion. */
export function MotionScope({isEnabled, children}: MotionScopeProps) {
  return (
    <MotionContext value={useIsMotionEnabled() && isEnabled}>
      {children}
    </MotionContext>
  );
}
