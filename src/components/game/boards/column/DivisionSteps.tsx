import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../../../config/tokens';
import {useMessages} from '../../../../hooks/useMessages';
import type {NumberName} from '../../../../types/writtenMethod';
import {Typography} from '../../../common/Typography';
import {PanelCard} from './PanelCard';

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
  height: number;
}

/** The four actions that long division repeats. */
export function DivisionSteps({activeName, width, height}: DivisionStepsProps) {
  const {translate} = useMessages();
  const fontSize = Math.min(width / 12, height / 9.5);
  return (
    <PanelCard tone="lilac" width={width} textSize={fontSize}>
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
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  action: {alignSelf: 'stretch', borderRadius: RADII.small},
  active: {backgroundColor: COLORS.primary},
});
