import type {CSSAnimationProperties} from 'react-native-reanimated';
import type {Rectangle} from '../../../types/geometry';
import type {Camera, Viewport} from '../../../types/stage';
import type {Cue, FlightPhase} from '../../../types/story';
import {KeyframeView} from '../../art/props/KeyframeView';
import {SHIP_BOUNDS} from '../../art/ship/shipGeometry';
import {getFrameStyle} from '../../common/frameStyle';
import {aimCamera, WIDE_CAMERA} from '../stage/camera';
import {ParallaxView} from '../stage/ParallaxView';
import {createOffset} from './flightMotion';
import {FlyingShip} from './FlyingShip';
import {StarStreaks} from './StarStreaks';

const COCKPIT_ZOOM = 1.5;

const ARRIVAL: CSSAnimationProperties = {
  animationName: {
    from: createOffset(-90, -20, 12, 0.15),
    to: createOffset(0, 0, 0),
  },
  animationDuration: 2200,
  animationTimingFunction: 'ease-out',
};

function computeShipFrame(
  area: Rectangle,
  isInSpace: boolean,
  isCruising: boolean,
): Rectangle {
  const aspectRatio = SHIP_BOUNDS.width / SHIP_BOUNDS.height;
  const height = Math.min(
    area.height * (isCruising ? 0.8 : 0.68),
    area.width * 0.46,
  );
  const width = height * aspectRatio;
  return {
    // Right of centre, to leave room for the exhaust and the lost parts.
    x: area.x + (area.width - width) * 0.58,
    y: area.y + (area.height - height) * (isInSpace ? 0.4 : 0.9),
    width,
    height,
  };
}

function aimAtCockpit(viewport: Viewport, shipFrame: Rectangle): Camera {
  const {actionArea} = viewport;
  return aimCamera(
    viewport,
    COCKPIT_ZOOM,
    {
      x: shipFrame.x + shipFrame.width * 0.56,
      y: shipFrame.y + shipFrame.height * 0.34,
    },
    {x: viewport.width / 2, y: actionArea.y + actionArea.height / 2},
  );
}

interface FlightStageProps {
  cue: Cue;
  phase: FlightPhase;
  viewport: Viewport;
  isSpeaking: boolean;
}

export function FlightStage({
  cue,
  phase,
  viewport,
  isSpeaking,
}: FlightStageProps) {
  const {backdropId} = cue.shot;
  const isInSpace = backdropId === 'space';
  const isCruising = isInSpace && phase === 'cruise';
  const shipFrame = computeShipFrame(
    viewport.actionArea,
    isInSpace,
    isCruising,
  );
  const camera =
    cue.line.framing === 'wide'
      ? WIDE_CAMERA
      : aimAtCockpit(viewport, shipFrame);
  return (
    <ParallaxView
      backdropId={backdropId}
      viewport={viewport}
      camera={camera}
      isCut={cue.isCut}>
      {isCruising && (
        <StarStreaks width={viewport.width} height={viewport.height} />
      )}
      <KeyframeView
        animation={isCruising ? ARRIVAL : undefined}
        style={getFrameStyle(shipFrame)}>
        <FlyingShip
          cue={cue}
          phase={phase}
          width={shipFrame.width}
          isSpeaking={isSpeaking}
        />
      </KeyframeView>
    </ParallaxView>
  );
}
