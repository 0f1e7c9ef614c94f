import {StyleSheet, View} from 'react-native';
import {sumStars} from '../../../engine/progress/rewards';
import {useJourney} from '../../../hooks/useJourney';
import {useMusic} from '../../../hooks/useMusic';
import {useSafePadding} from '../../../hooks/useSafePadding';
import {Screen} from '../../layout/Screen';
import {MapToolbar} from './MapToolbar';
import {MapTrail} from './MapTrail';

export function MapScreen() {
  const journey = useJourney();
  const safePadding = useSafePadding();
  useMusic('menu');
  return (
    <Screen testID="screen-map">
      <View style={[styles.toolbar, safePadding]}>
        <MapToolbar starCount={sumStars(journey.records.progress.units)} />
      </View>
      <MapTrail journey={journey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // First in reading order, but drawn over the trail.
  toolbar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
});
