import {ScrollView} from 'react-native';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMessages} from '../../../hooks/useMessages';
import {selectActiveUnits} from '../../../store/selectors';
import type {ScreenProps} from '../../../types/navigation';
import {ActionButton} from '../../common/ActionButton';
import {IconButton} from '../../common/IconButton';
import {Screen} from '../../layout/Screen';
import {ScreenHeader} from '../../layout/ScreenHeader';

export function MapScreen({navigation}: ScreenProps<'Map'>) {
  const {translate} = useMessages();
  const units = useAppSelector(selectActiveUnits);
  return (
    <Screen testID="screen-map" backdropId="menu">
      <ScreenHeader title={translate('common.map')}>
        <IconButton
          testID="notebook-open"
          icon="notebook"
          label=""
          onPress={() => navigation.navigate('Notebook')}
        />
        <IconButton
          testID="logbook-open"
          icon="book"
          label=""
          onPress={() => navigation.navigate('Logbook')}
        />
      </ScreenHeader>
      <ScrollView>
        {units.map(({unitId, state}) => (
          <ActionButton
            key={unitId}
            testID={`unit-${unitId}`}
            disabled={state === 'locked'}
            label={translate(`units.${unitId}`)}
            onPress={() => navigation.navigate('Unit', {unitId})}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
