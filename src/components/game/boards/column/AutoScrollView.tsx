import {useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useIsMotionEnabled} from '../../../../hooks/useIsMotionEnabled';

interface AutoScrollViewProps {
  height: number;
  /** Scrolled to whenever it changes. The child can still scroll by hand. */
  offsetY: number;
  children: ReactNode;
}

export function AutoScrollView({
  height,
  offsetY,
  children,
}: AutoScrollViewProps) {
  const isMotionEnabled = useIsMotionEnabled();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: offsetY, animated: isMotionEnabled});
  }, [offsetY, isMotionEnabled]);

  return (
    <View style={{height}}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({y: offsetY, animated: false})
        }>
        {children}
      </ScrollView>
    </View>
  );
}
