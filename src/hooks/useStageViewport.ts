import {useMemo} from 'react';
import type {Viewport} from '../types/stage';
import {useMetrics} from './useMetrics';
import {useSafePadding} from './useSafePadding';

/** Returns the window as a stage whose action stays above a footer of `footerHeight` points. */
export function useStageViewport(footerHeight: number): Viewport {
  const {width, height, spacing} = useMetrics();
  const {paddingTop, paddingRight, paddingBottom, paddingLeft} =
    useSafePadding();
  const areaWidth = width - paddingLeft - paddingRight;
  const areaHeight =
    height - paddingTop - paddingBottom - footerHeight - spacing;
  return useMemo(
    () => ({
      width,
      height,
      actionArea: {
        x: paddingLeft,
        y: paddingTop,
        width: areaWidth,
        height: areaHeight,
      },
    }),
    [width, height, paddingLeft, paddingTop, areaWidth, areaHeight],
  );
}
