import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';
import type {Size} from '../types/geometry';

/** Returns a view's size in whole points (null in the first render) and the props to give that view. */
export function useMeasuredSize() {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const [size, setSize] = useState<Size | null>(null);

  const updateSize = useCallback((layout: Size) => {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A hidden screen reports an empty layout; its last real size stays valid.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : {width, height},
      );
    }
  }, []);

  // The first onLayout arrives after the first frame, which would be empty.
  useLayoutEffect(() => {
    const view = ref.current;
    if (view) {
      updateSize({width: view.offsetWidth, height: view.offsetHeight});
    }
  }, [updateSize]);

  const onLayout = (event: LayoutChangeEvent) =>
    updateSize(event.nativeEvent.layout);
  return [size, {ref, onLayout}] as const;
}
