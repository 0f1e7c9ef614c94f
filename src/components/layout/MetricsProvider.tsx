import {useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {MetricsContext, type Metrics} from '../../hooks/useMetrics';
import {clampNumber} from '../../utils/numbers';

const PHONE_SHORT_SIDE = 360;
const TABLET_SHORT_SIDE = 820;
const TABLET_ASPECT_RATIO = 1180 / 820;
const MAX_PHONE_SHORT_SIDE = 520;
const MAX_INTERPOLATION = 1.3;

function createMetrics(width: number, height: number): Metrics {
  // A nearly square window is limited by its long side.
  const shortSide = Math.min(
    width,
    height,
    Math.max(width, height) / TABLET_ASPECT_RATIO,
  );
  const interpolation = clampNumber(
    (shortSide - PHONE_SHORT_SIDE) / (TABLET_SHORT_SIDE - PHONE_SHORT_SIDE),
    0,
    MAX_INTERPOLATION,
  );
  const scaleSize = (phoneSize: number, tabletSize: number) =>
    Math.round(phoneSize + (tabletSize - phoneSize) * interpolation);
  return {
    width,
    height,
    isPhone: shortSide < MAX_PHONE_SHORT_SIDE,
    isPortrait: height > width,
    spacing: scaleSize(6, 16),
    scaleSize,
  };
}

interface MetricsProviderProps {
  children: ReactNode;
}

export function MetricsProvider({children}: MetricsProviderProps) {
  const {width, height} = useWindowDimensions();
  const metrics = useMemo(() => createMetrics(width, height), [width, height]);
  return <MetricsContext value={metrics}>{children}</MetricsContext>;
}
