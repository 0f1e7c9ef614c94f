import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {useHasPainted} from '../../../hooks/useHasPainted';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useMetrics} from '../../../hooks/useMetrics';
import type {BackdropId} from '../../../types/backdrop';
import type {Size} from '../../../types/geometry';
import {Backdrop} from '../../art/backdrops/Backdrop';
import {Typography} from '../../common/Typography';

interface TapedPhotoProps {
  backdropId: BackdropId;
  caption?: string;
  /** Pales the backdrop, for a subject that is still to be found. */
  isFaded?: boolean;
  renderSubject(pictureSize: Size): ReactNode;
}

/** A snapshot taped to the page. It takes the height that the page has left. */
export function TapedPhoto({
  backdropId,
  caption,
  isFaded = false,
  renderSubject,
}: TapedPhotoProps) {
  const {scaleSize} = useMetrics();
  const [pictureSize, measureProps] = useMeasuredSize();
  const hasPainted = useHasPainted();
  const borderSize = scaleSize(4, 12);
  const tapeStyle = {
    top: -borderSize,
    width: scaleSize(60, 130),
    height: scaleSize(14, 32),
  };
  return (
    <View style={[styles.frame, {padding: borderSize, gap: borderSize / 2}]}>
      <View style={styles.picture} {...measureProps}>
        <View style={[StyleSheet.absoluteFill, isFaded && styles.faded]}>
          <Backdrop backdropId={backdropId} />
        </View>
        {pictureSize && hasPainted && (
          <View style={[StyleSheet.absoluteFill, styles.subject]}>
            {renderSubject(pictureSize)}
          </View>
        )}
      </View>
      {caption !== undefined && (
        <Typography testID="logbook-caption" variant="heading" align="center">
          {caption}
        </Typography>
      )}
      <View style={[styles.tape, tapeStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    backgroundColor: COLORS.white,
    borderColor: COLORS.paperBorder,
    borderWidth: 2,
    borderRadius: 6,
    transform: [{rotate: '-1deg'}],
  },
  picture: {flexGrow: 1, minHeight: 80, overflow: 'hidden'},
  subject: {alignItems: 'center', justifyContent: 'center'},
  faded: {opacity: 0.25},
  tape: {
    position: 'absolute',
    alignSelf: 'center',
    backgroundColor: COLORS.goldLight,
    opacity: 0.85,
    transform: [{rotate: '3deg'}],
  },
});
