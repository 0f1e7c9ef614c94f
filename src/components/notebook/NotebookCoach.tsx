import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {selectSettings} from '../../store/selectors';
import type {Pose} from '../../types/cast';
import {Character} from '../art/cast/Character';
import {MotionScope} from '../common/MotionScope';
import type {CoachLine} from '../feedback/CoachCard';

const POSE_BY_LINE_KIND: Record<CoachLine['kind'], Pose> = {
  instruction: 'idle',
  unfinished: 'point',
  hint: 'think',
  cheer: 'cheer',
  caption: 'point',
};

const MIN_HEIGHT = 56;

interface NotebookCoachProps {
  lineKind: CoachLine['kind'];
}

/** Lumi stands on the controls and faces the paper. He holds still while the child works. */
export const NotebookCoach = memo(function CoachFigure({
  lineKind,
}: NotebookCoachProps) {
  const [size, measureProps] = useMeasuredSize();
  const {keypadHand} = useAppSelector(selectSettings);
  return (
    <View aria-hidden style={styles.area} {...measureProps}>
      <View style={[StyleSheet.absoluteFill, styles.stage]}>
        {size && size.height >= MIN_HEIGHT && (
          <MotionScope isEnabled={lineKind === 'cheer'}>
            <Character
              characterId="lumi"
              height={Math.min(size.height, size.width)}
              pose={POSE_BY_LINE_KIND[lineKind]}
              facing={keypadHand === 'left' ? 'right' : 'left'}
            />
          </MotionScope>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  area: {flex: 1, pointerEvents: 'none'},
  stage: {alignItems: 'center', justifyContent: 'flex-end'},
});
