import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface Metrics {
  /** The window size, including the safe-area insets. */
  width: number;
  height: number;
  isPhone: boolean;
  isPortrait: boolean;
  /** The standard gap between elements. */
  spacing: number;
  /** Interpolates a size between its value on a phone and on a tablet. */
  scaleSize(phoneSize: number, tabletSize: number): number;
}

export const MetricsContext = createContext<Metrics | null>(null);

export function useMetrics(): Metrics {
  return useRequiredContext(MetricsContext, 'MetricsContext');
}
