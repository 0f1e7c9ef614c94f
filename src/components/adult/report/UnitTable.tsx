import {StyleSheet, View} from 'react-native';
import {QUESTIONS_PER_ROUND} from '../../../config/limits';
import {COLORS, MIN_TARGET_SIZE} from '../../../config/tokens';
import {getUnit} from '../../../config/units';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import type {UnitProgress} from '../../../types/save';
import type {Grade} from '../../../types/unit';
import {formatDate} from '../../../utils/dates';
import {ActionButton} from '../../common/ActionButton';
import {Deferred} from '../../common/Deferred';
import {StarRow} from '../../common/StarRow';
import {Typography} from '../../common/Typography';
import type {AdultAction} from '../AdultDialog';

const GRADES: Grade[] = [3, 4];
const FIGURE_NAMES = ['attempts', 'abandoned', 'best', 'lastPlayed'] as const;
/** Relative widths, so that a date and the longest heading stay whole on an upright tablet. */
const FIGURE_FLEX = {attempts: 0.7, abandoned: 1.25, best: 1, lastPlayed: 1.25};
const DASH = '–';

const FIRST_PAINT_ROW_COUNT = 6;

function isInFirstPaint(unit: UnitProgress): boolean {
  return unit.unitId <= FIRST_PAINT_ROW_COUNT;
}

interface UnitRowProps {
  unit: UnitProgress;
  onRequestAction(action: AdultAction): void;
}

function UnitRow({unit, onRequestAction}: UnitRowProps) {
  const {translate} = useMessages();
  const {scaleSize} = useMetrics();
  const {unitId} = unit;
  const openTitle = translate('adult.open.unit', {unitId});
  const figures = {
    attempts: unit.attempts,
    abandoned: unit.abandonedCount,
    best:
      unit.attempts > 0 ? `${unit.bestCorrect}/${QUESTIONS_PER_ROUND}` : DASH,
    lastPlayed: unit.lastPlayedAt ? formatDate(unit.lastPlayedAt) : DASH,
  };
  return (
    <View testID={`unit-row-${unitId}`} style={[styles.row, styles.unitRow]}>
      <Typography variant="caption" isBold style={styles.titleColumn}>
        {`${unitId}. ${translate(`units.${unitId}`)}`}
      </Typography>
      <View
        accessible
        role="group"
        aria-label={FIGURE_NAMES.map(
          name => `${translate(`adult.figures.${name}`)}: ${figures[name]}`,
        ).join(', ')}
        style={styles.figures}>
        {FIGURE_NAMES.map(name => (
          <Typography
            key={name}
            testID={`figure-${name}`}
            variant="caption"
            align="center"
            style={{flex: FIGURE_FLEX[name]}}>
            {figures[name]}
          </Typography>
        ))}
      </View>
      <View style={styles.starColumn}>
        {unit.state === 'locked' ? (
          <ActionButton
            isSmall
            testID={`open-unit-${unitId}`}
            tone="lilac"
            aria-label={openTitle}
            label={translate('adult.open.action')}
            onPress={() =>
              onRequestAction({
                kind: 'open',
                unitIds: [unitId],
                title: openTitle,
              })
            }
          />
        ) : (
          <View
            accessible
            role="img"
            testID="figure-stars"
            aria-label={translate('common.stars', {count: unit.stars})}>
            <StarRow starCount={unit.stars} size={scaleSize(18, 28)} />
          </View>
        )}
      </View>
    </View>
  );
}

interface UnitTableProps {
  units: UnitProgress[];
  onRequestAction(action: AdultAction): void;
}

export function UnitTable({units, onRequestAction}: UnitTableProps) {
  const {translate} = useMessages();
  const renderRow = (unit: UnitProgress) => (
    <UnitRow key={unit.unitId} unit={unit} onRequestAction={onRequestAction} />
  );
  return GRADES.map(grade => {
    const gradeUnits = units.filter(
      unit => getUnit(unit.unitId).grade === grade,
    );
    const title = translate(`adult.open.grade${grade}`);
    return (
      <View key={grade}>
        <View style={[styles.row, styles.gradeRow]}>
          <Typography role="heading" isBold color={COLORS.primaryDark}>
            {translate(`adult.grade${grade}`)}
          </Typography>
          <ActionButton
            isSmall
            testID={`open-grade-${grade}`}
            icon="unlock"
            label={title}
            onPress={() =>
              onRequestAction({
                kind: 'open',
                unitIds: gradeUnits.map(unit => unit.unitId),
                title,
              })
            }
          />
        </View>
        <View aria-hidden style={styles.row}>
          <View style={styles.titleColumn} />
          <View style={styles.figures}>
            {FIGURE_NAMES.map(name => (
              <Typography
                key={name}
                variant="caption"
                align="center"
                color={COLORS.inkMuted}
                style={{flex: FIGURE_FLEX[name]}}>
                {translate(`adult.figures.${name}`)}
              </Typography>
            ))}
          </View>
          <View style={styles.starColumn} />
        </View>
        {gradeUnits.filter(isInFirstPaint).map(renderRow)}
        <Deferred>
          {gradeUnits.filter(unit => !isInFirstPaint(unit)).map(renderRow)}
        </Deferred>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: 3},
  gradeRow: {justifyContent: 'space-between', flexWrap: 'wrap'},
  unitRow: {
    minHeight: MIN_TARGET_SIZE,
    borderTopWidth: 1,
    borderTopColor: COLORS.paperBorder,
  },
  titleColumn: {flex: 2.4},
  figures: {flex: 4.8, flexDirection: 'row', alignItems: 'center'},
  starColumn: {flex: 1.1, minWidth: 84, alignItems: 'flex-end'},
});
