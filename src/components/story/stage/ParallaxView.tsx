import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {BackdropId, BackdropLayer} from '../../../types/backdrop';
import type {Camera, Viewport} from '../../../types/stage';
import {Backdrop} from '../../art/backdrops/Backdrop';
import {getFrameStyle} from '../../common/frameStyle';
import {CameraLayer} from './CameraLayer';
import {Foreground} from './Foreground';
import {computeBackdropFrame} from './groundLayout';

interface ParallaxViewProps {
  backdropId: BackdropId;
  viewport: Viewport;
  camera: Camera;
  isCut: boolean;
  /** Moves with the land, so that feet never slide on it. */
  children: ReactNode;
}

export function ParallaxView({
  backdropId,
  viewport,
  camera,
  isCut,
  children,
}: ParallaxViewProps) {
  const frame = computeBackdropFrame(viewport);
  // In space the land layer holds planets, which stay as still as the sky.
  const isLandDistant = backdropId === 'space';

  function renderBackdrop(layer: BackdropLayer) {
    return (
      <View style={getFrameStyle(frame)}>
        <Backdrop backdropId={backdropId} layer={layer} />
      </View>
    );
  }
  return (
    <>
      {renderBackdrop('sky')}
      {isLandDistant && renderBackdrop('land')}
      <CameraLayer camera={camera} isCut={isCut} parallax={1}>
        {!isLandDistant && renderBackdrop('land')}
        {children}
      </CameraLayer>
      <CameraLayer camera={camera} isCut={isCut} parallax={1.5}>
        <Foreground backdropId={backdropId} frame={frame} />
      </CameraLayer>
    </>
  );
}
