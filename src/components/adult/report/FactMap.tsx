import {StyleSheet, View} from 'react-native';
import {ALL_TABLES} from '../../../config/limits';
import {getFactStatus, type FactStatus} from '../../../engine/learning/facts';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {FactLearning} from '../../../types/learning';
import {Typography} from '../../common/Typography';
import {Section} from '../Section';
import {StatusGrid, type CellStatus} from '../StatusGrid';
import {StatusLegend} from '../StatusLegend';

const CELL_STATUS_BY_FACT_STATUS: Record<FactStatus, CellStatus> = {
  unseen: 'inactive',
  missed: 'warning',
  improving: 'improving',
  known: 'known',
};

interface FactMapProps {
  facts: FactLearning[];
}

export function FactMap({facts}: FactMapProps) {
  const {translate} = useMessages();
  const fontSize = useMetrics().scaleSize(12, 17);
  const rows = ALL_TABLES.map(left =>
    ALL_TABLES.map(
      right => CELL_STATUS_BY_FACT_STATUS[getFactStatus(facts, [left, right])],
    ),
  );
  const missedFacts = facts
    .filter(({fact}) => getFactStatus(facts, fact) === 'missed')
    .map(({fact}) => fact.join('\u00A0×\u00A0'))
    .join(', ');

  function renderFactors() {
    return ALL_TABLES.map(factor => (
      <View key={factor} style={styles.factor}>
        <Typography size={fontSize}>{factor}</Typography>
      </View>
    ));
  }

  return (
    <Section
      testID="fact-map"
      title={translate('adult.facts.title')}
      description={
        missedFacts
          ? translate('adult.facts.missedList', {missedFacts})
          : translate('adult.facts.noneMissed')
      }>
      <View aria-hidden style={styles.map}>
        <View style={styles.row}>
          <Typography size={fontSize} align="center" style={styles.rowHeadings}>
            ×
          </Typography>
          {renderFactors()}
        </View>
        <View style={styles.row}>
          <View style={styles.rowHeadings}>{renderFactors()}</View>
          <View style={styles.grid}>
            <StatusGrid rows={rows} />
          </View>
        </View>
      </View>
      <StatusLegend
        entries={[
          ['known', 'adult.facts.known'],
          ['improving', 'adult.facts.improving'],
          ['warning', 'adult.facts.missed'],
          ['inactive', 'adult.facts.unseen'],
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {maxWidth: 420},
  row: {flexDirection: 'row'},
  rowHeadings: {width: 30},
  factor: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  grid: {flex: 1},
});
