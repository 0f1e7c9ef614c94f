import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {BackdropId, BackdropLayer} from '../../../types/backdrop';
import {BACKDROP_IMAGES} from './backdropImages';

interface BackdropProps {
  backdropId: BackdropId;
  /** Draws one layer alone, for parallax. Without it the whole picture is drawn. */
  layer?: BackdropLayer;
}

/** Covers its parent, absolutely positioned. */
export const Backdrop = memo(function BackdropImage({
  backdropId,
  layer,
}: BackdropProps) {
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        source={BACKDROP_IMAGES[backdropId][layer ?? 'flat']}
        resizeMode="cover"
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  // A bundled image takes its pixel size unless both dimensions are set.
  image: {width: '100%', height: '100%'},
});
