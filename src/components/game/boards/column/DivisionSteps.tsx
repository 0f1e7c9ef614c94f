import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {NumberName} from '../../../../types/writtenMethod';
import {Typography} from '../../../common/Typography';
import {SideCard} from './SideCard';

const CYCLE_NAMES = [
  'quotient',
  'product',
  'remainder',
  'broughtDown',
] as const;

interface DivisionStepsProps {
  /** The number that the current step writes. */
  activeName: NumberName | undefined;
  width: number;
  maxHeight: number;
}

/** The four actions that long division repeats. */
export function DivisionSteps({
  activeName,
  width,
  maxHeight,
}: DivisionStepsProps) {
  const {translate} = useMessages();
  const fontSize = Math.min(width * 0.09, maxHeight * 0.1);
  return (
    <SideCard tone="lilac" width={width}>
      {CYCLE_NAMES.map((name, index) => (
        <View
          key={name}
          style={[
            styles.action,
            {paddingHorizontal: fontSize / 2, paddingVertical: fontSize / 5},
            name === activeName && styles.active,
          ]}>
          <Typography
            size={fontSize}
            color={name === activeName ? COLORS.white : COLORS.primaryDark}>
            {`${index + 1}. ${translate(`column.cycle.${name}`)}`}
          </Typography>
        </View>
      ))}
    </SideCard>
  );
}

const styles = StyleSheet.create({
  action: {alignSelf: 'stretch', borderRadius: RADII.small},
  active: {backgroundColor: COLORS.primary},
});
