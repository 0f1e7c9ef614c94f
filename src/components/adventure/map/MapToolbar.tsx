import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {startReview} from '../../../store/roundThunks';
import {
  selectActiveProfile,
  selectIsReviewAvailable,
} from '../../../store/selectors';
import type {ScreenProps} from '../../../types/navigation';
import {ProfileBadge} from './ProfileBadge';
import {ToolbarButton} from './ToolbarButton';

interface MapToolbarProps {
  starCount: number;
}

export function MapToolbar({starCount}: MapToolbarProps) {
  const navigation = useNavigation<ScreenProps<'Map'>['navigation']>();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const isReviewAvailable = useAppSelector(selectIsReviewAvailable);
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();

  function openReview() {
    dispatch(startReview());
    navigation.navigate('Activity');
  }

  return (
    <View style={[styles.row, {gap: scaleSize(6, 10)}]}>
      <ToolbarButton
        testID="back"
        icon="back"
        caption={translate('common.back')}
        onPress={() => navigation.popTo('Picker')}
      />
      <View style={styles.profile}>
        {profile && <ProfileBadge profile={profile} starCount={starCount} />}
      </View>
      <ToolbarButton
        testID="review-open"
        icon="rotate"
        caption={translate('map.review')}
        disabled={!isReviewAvailable}
        onPress={openReview}
      />
      <ToolbarButton
        testID="notebook-open"
        icon="notebook"
        caption={translate('map.notebook')}
        onPress={() => navigation.navigate('Notebook')}
      />
      <ToolbarButton
        testID="logbook-open"
        icon="book"
        caption={translate('map.logbook')}
        onPress={() => navigation.navigate('Logbook')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', pointerEvents: 'box-none'},
  profile: {flex: 1, flexDirection: 'row', pointerEvents: 'box-none'},
});
