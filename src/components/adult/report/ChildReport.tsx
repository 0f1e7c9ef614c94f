import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {selectRecords} from '../../../store/selectors';
import type {Profile} from '../../../types/save';
import {ActionButton} from '../../common/ActionButton';
import {Card} from '../../common/Card';
import {Deferred} from '../../common/Deferred';
import {FontScaleLimit} from '../../common/FontScaleLimit';
import {SegmentedControl} from '../../common/SegmentedControl';
import type {AdultAction} from '../AdultDialog';
import {Columns} from '../Columns';
import {ProfileLabel} from '../ProfileLabel';
import {AccuracyChart} from './AccuracyChart';
import {FactMap} from './FactMap';
import {MistakeList} from './MistakeList';
import {NextStep} from './NextStep';
import {TablePicker} from './TablePicker';
import {UnitTable} from './UnitTable';

const TABS = ['summary', 'units', 'tables'] as const;

interface ChildReportProps {
  profile: Profile;
  onEdit(): void;
  onRequestAction(action: AdultAction): void;
}

export function ChildReport({
  profile,
  onEdit,
  onRequestAction,
}: ChildReportProps) {
  const {translate} = useMessages();
  const {spacing: gap} = useMetrics();
  const records = useAppSelector(state => selectRecords(state, profile.id));
  const {attempts, progress, learning} = records;
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');

  return (
    <Card testID="child-report">
      <View style={[styles.row, {gap}]}>
        <ProfileLabel profile={profile} />
        <View style={[styles.row, styles.actions, {gap: gap / 2}]}>
          <ActionButton
            isSmall
            testID="profile-edit"
            tone="lilac"
            icon="pencil"
            label={translate('adult.edit')}
            onPress={onEdit}
          />
          <ActionButton
            isSmall
            testID="profile-reset"
            tone="lilac"
            icon="undo"
            label={translate('adult.reset.confirm')}
            onPress={() => onRequestAction({kind: 'reset'})}
          />
          <ActionButton
            isSmall
            testID="profile-delete"
            tone="pink"
            icon="trash"
            label={translate('adult.delete.confirm')}
            onPress={() => onRequestAction({kind: 'delete'})}
          />
        </View>
      </View>
      <View style={styles.row}>
        <SegmentedControl
          label={translate('adult.title')}
          testIDPrefix="report"
          options={TABS.map(value => ({
            value,
            label: translate(`adult.tabs.${value}`),
          }))}
          selectedValue={tab}
          onSelect={value => setTab(value)}
        />
      </View>
      {tab === 'summary' && (
        <>
          <Columns>
            <NextStep records={records} />
            <Deferred>
              <AccuracyChart learning={learning} />
            </Deferred>
          </Columns>
          <Deferred>
            <MistakeList attempts={attempts.attempts} />
          </Deferred>
        </>
      )}
      {tab === 'units' && (
        <FontScaleLimit>
          <UnitTable units={progress.units} onRequestAction={onRequestAction} />
        </FontScaleLimit>
      )}
      {tab === 'tables' && (
        <Columns>
          <FactMap facts={learning.facts} />
          <TablePicker profile={profile} />
        </Columns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  actions: {flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end'},
});
