import {useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsMotionEnabled} from '../../../../hooks/useIsMotionEnabled';

/** Room for the scroll bar and a cell's badge, outside the width of the content. */
const GUTTER_WIDTH = 6;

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
    <View style={[styles.viewport, {height}]}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        contentContainerStyle={styles.content}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({y: offsetY, animated: false})
        }>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {marginRight: -GUTTER_WIDTH},
  content: {paddingRight: GUTTER_WIDTH},
});
