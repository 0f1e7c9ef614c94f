import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../config/tokens';
import type {Size} from '../../../types/geometry';
import {clampNumber} from '../../../utils/numbers';
import {Deferred} from '../../common/Deferred';

const MIN_HEIGHT = 60;
const OUTLINE_WIDTH = 2;

interface PicturePanelProps extends Size {
  renderPicture(size: Size): ReactNode;
}

/** The ground of a teaching picture. It is omitted where it would be too small to read. */
export function PicturePanel({
  width,
  height,
  renderPicture,
}: PicturePanelProps) {
  if (height < MIN_HEIGHT) {
    return null;
  }
  const paddingVertical = clampNumber(height * 0.04, 3, 14);
  const paddingHorizontal = Math.max(paddingVertical, width * 0.02);
  const size = {
    width: width - 2 * (paddingHorizontal + OUTLINE_WIDTH),
    height: height - 2 * (paddingVertical + OUTLINE_WIDTH),
  };
  return (
    <View aria-hidden testID="picture" style={[styles.panel, {width, height}]}>
      <View style={[styles.content, size]}>
        <Deferred>{renderPicture(size)}</Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center'},
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.blueTint,
    borderColor: COLORS.white,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.small,
  },
});
