import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {QUESTIONS_PER_ROUND} from '../../../config/limits';
import {COLORS, RADII} from '../../../config/tokens';
import {getUnit} from '../../../config/units';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {Pose} from '../../../types/cast';
import type {Size} from '../../../types/geometry';
import type {Marking} from '../../../types/marking';
import type {RegionId, UnitId} from '../../../types/unit';
import {Deferred} from '../../common/Deferred';
import {MotionScope} from '../../common/MotionScope';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';
import {Backdrop} from '../backdrops/Backdrop';
import {Character} from '../cast/Character';
import {KeyframeView} from '../props/KeyframeView';
import {Sparkles} from '../props/Sparkles';
import {OBSTACLE_WIDTH} from './obstacle';
import {ObstacleArt} from './ObstacleArt';
import {CAST_OVERLAP_RATIO, computeObstacleLayout} from './obstacleLayout';
import {OBSTACLES} from './obstacles';

const HORIZON_HEIGHT = 84;

const GROUND_COLORS: Record<RegionId, string> = {
  valley: '#9B7FE6',
  forest: '#3CC4A4',
  city: '#E99BBE',
  islands: '#8FDD9A',
  mountain: '#B9788A',
};

const BOUNCE: CSSAnimationProperties = {
  animationName: {
    from: {transform: [{scale: 1}]},
    '40%': {transform: [{scale: 1.07}]},
    to: {transform: [{scale: 1}]},
  },
  animationDuration: 450,
};

const POSE_BY_VERDICT: Record<Marking['verdict'], Pose> = {
  right: 'cheer',
  wrong: 'think',
  unfinished: 'idle',
};

interface ObstacleViewProps {
  unitId: UnitId;
  /** 0 to 10. */
  correctCount: number;
  /** The verdict that the cast reacts to. */
  verdict: Marking['verdict'];
}

const ObstacleStage = memo(function Stage({
  unitId,
  correctCount,
  verdict,
  width,
  height,
}: ObstacleViewProps & Size) {
  const {translate} = useMessages();
  // On a phone the frame's height changes with each line of the coach, so a caption would come and go.
  const {scale, castHeight, hasCaption} = computeObstacleLayout(
    {width, height},
    !useMetrics().isPhone,
  );
  const castOverlap = castHeight * CAST_OVERLAP_RATIO;
  const groundHeight = HORIZON_HEIGHT * scale + castHeight - castOverlap;
  const latestStep =
    verdict === 'right' ? OBSTACLES[unitId].steps[correctCount - 1] : undefined;
  const pose = POSE_BY_VERDICT[verdict];

  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      <View
        style={[
          styles.ground,
          {
            height: groundHeight,
            backgroundColor: GROUND_COLORS[getUnit(unitId).regionId],
          },
        ]}
      />
      {hasCaption && (
        <View style={styles.caption}>
          <Typography
            size={Math.max(12, width / 20)}
            align="center"
            color={COLORS.white}>
            {translate(`obstacles.goals.${unitId}`)}
          </Typography>
        </View>
      )}
      <KeyframeView animation={latestStep && BOUNCE}>
        <ObstacleArt
          unitId={unitId}
          correctCount={correctCount}
          width={OBSTACLE_WIDTH * scale}
        />
        {latestStep && (
          <Sparkles
            center={{x: latestStep.x * scale, y: latestStep.y * scale}}
            size={150 * scale}
            delayMs={0}
          />
        )}
      </KeyframeView>
      {castHeight > 0 && (
        <View style={[styles.cast, {marginTop: -castOverlap}]}>
          <Character characterId="danae" pose={pose} height={castHeight} />
          <Character
            characterId="orestis"
            pose={pose}
            facing="left"
            height={castHeight}
          />
        </View>
      )}
    </View>
  );
});

/** The framed obstacle and the cast, filling the parent. They hold still while the child works. */
export const ObstacleView = memo(function ObstacleFrame(
  props: ObstacleViewProps,
) {
  const {unitId, correctCount, verdict} = props;
  const {translate} = useMessages();
  const [size, measureProps] = useMeasuredSize();
  const {regionId} = getUnit(unitId);
  const goal = translate(`obstacles.goals.${unitId}`);
  return (
    <View
      accessible
      role="img"
      testID="obstacle"
      aria-label={translate('obstacles.progress', {
        goal,
        correctCount,
        total: QUESTIONS_PER_ROUND,
      })}
      style={[styles.frame, getToneStyle('panel')]}
      {...measureProps}>
      <Backdrop backdropId={regionId} layer="sky" />
      <View style={[StyleSheet.absoluteFill, styles.haze]} />
      <Deferred>
        <MotionScope isEnabled={verdict === 'right'}>
          {size && <ObstacleStage {...props} {...size} />}
        </MotionScope>
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', borderRadius: RADII.card},
  // Lightens the sky, so that the obstacle's dark outline stands out at phone size.
  haze: {backgroundColor: COLORS.white, opacity: 0.25},
  ground: {position: 'absolute', left: 0, right: 0, bottom: 0},
  stage: {alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 3},
  caption: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: 6,
    backgroundColor: COLORS.panel,
  },
  cast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
