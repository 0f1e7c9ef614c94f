import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {useMetrics} from '../../../hooks/useMetrics';
import type {Expression} from '../../../types/cast';
import {CharacterPortrait} from '../../art/cast/CharacterPortrait';
import {Typography} from '../../common/Typography';

interface FieldNoteProps {
  text: string;
  expression: Expression;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** A line by Orestis, beside his portrait. */
export function FieldNote({text, expression, children}: FieldNoteProps) {
  const {scaleSize, spacing} = useMetrics();
  return (
    <View style={[styles.row, {gap: spacing, minHeight: scaleSize(56, 108)}]}>
      <CharacterPortrait
        characterId="orestis"
        expression={expression}
        size={scaleSize(42, 92)}
      />
      <Typography
        testID="logbook-note"
        color={COLORS.blueDark}
        style={styles.text}>
        {text}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
