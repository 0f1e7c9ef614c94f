import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../types/geometry';

/** Returns a view's size (null before layout) and the handler for its onLayout. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A hidden screen reports an empty layout; its last real size stays valid.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout] as const;
}
