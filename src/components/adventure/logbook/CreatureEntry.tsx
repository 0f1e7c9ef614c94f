import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import {COLORS} from '../../../config/tokens';
import {getUnit} from '../../../config/units';
import {hasCreature} from '../../../engine/progress/rewards';
import {useMessages} from '../../../hooks/useMessages';
import type {RouteParams} from '../../../types/navigation';
import type {UnitProgress} from '../../../types/save';
import {Creature} from '../../art/creatures/Creature';
import {KeyframeView} from '../../art/props/KeyframeView';
import {IconButton} from '../../common/IconButton';
import {FieldNote} from './FieldNote';
import {TapedPhoto} from './TapedPhoto';

const CREATURE_SIZE_RATIO = 0.88;

const FLOAT_DURATION_MS = 1400;

const FLOAT: CSSAnimationProperties = {
  animationName: {
    from: {transform: [{translateY: '1.5%'}]},
    to: {transform: [{translateY: '-1.5%'}]},
  },
  animationDuration: FLOAT_DURATION_MS,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface CreatureEntryProps {
  unit: UnitProgress;
}

/** A creature's photo and field note or, until it is earned, its silhouette and how to earn it. */
export function CreatureEntry({unit}: CreatureEntryProps) {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const {translate} = useMessages();
  const {unitId} = unit;
  const isFound = hasCreature(unit);
  const note = isFound
    ? translate(`logbook.creatures.${unitId}.note`)
    : translate('logbook.hiddenNote', {
        unitId,
        title: translate(`units.${unitId}`),
      });
  return (
    <>
      <TapedPhoto
        backdropId={getUnit(unitId).regionId}
        caption={translate(
          isFound ? `logbook.creatures.${unitId}.name` : 'logbook.hiddenName',
        )}
        isFaded={!isFound}
        renderSubject={({width, height}) => (
          <KeyframeView animation={isFound ? FLOAT : undefined}>
            <Creature
              unitId={unitId}
              size={Math.min(width, height) * CREATURE_SIZE_RATIO}
              silhouetteColor={isFound ? undefined : COLORS.skyIndigo}
            />
          </KeyframeView>
        )}
      />
      <FieldNote text={note} expression={isFound ? 'happy' : 'thinking'}>
        {!isFound && unit.state !== 'locked' && (
          <IconButton
            testID="logbook-play"
            icon="play"
            tone="green"
            label={translate('logbook.playUnit', {unitId})}
            onPress={() => navigation.navigate('Unit', {unitId})}
          />
        )}
      </FieldNote>
    </>
  );
}
