import {StyleSheet, View} from 'react-native';
import {ALL_TABLES} from '../../../config/limits';
import {useAppDispatch} from '../../../hooks/useAppDispatch';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {updateProfile} from '../../../store/saveSlice';
import type {Profile} from '../../../types/save';
import {ActionButton} from '../../common/ActionButton';
import {Section} from '../Section';

interface TablePickerProps {
  profile: Profile;
}

export function TablePicker({profile}: TablePickerProps) {
  const dispatch = useAppDispatch();
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const selectedTables = profile.tables ?? ALL_TABLES;

  function toggleTable(table: number) {
    const tables = selectedTables.includes(table)
      ? selectedTables.filter(other => other !== table)
      : [...selectedTables, table];
    if (tables.length > 0) {
      dispatch(updateProfile({profileId: profile.id, changes: {tables}}));
    }
  }

  return (
    <Section
      title={translate('adult.tables.title')}
      description={translate('adult.tables.description')}>
      <View style={[styles.options, {gap: spacing / 2}]}>
        {ALL_TABLES.map(table => {
          const isSelected = selectedTables.includes(table);
          return (
            <ActionButton
              key={table}
              activation="everyTap"
              role="checkbox"
              aria-checked={isSelected}
              aria-label={translate('adult.tables.option', {table})}
              testID={`table-${table}`}
              tone={isSelected ? 'primary' : 'paper'}
              icon={isSelected ? 'check' : undefined}
              label={String(table)}
              onPress={() => toggleTable(table)}
              style={[styles.option, {minWidth: scaleSize(62, 98)}]}
            />
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {paddingHorizontal: 4},
});
