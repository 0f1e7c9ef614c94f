import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useMetrics} from '../../hooks/useMetrics';
import {Typography} from '../common/Typography';

interface SectionProps {
  title: string;
  description?: string;
  testID?: string;
  children?: ReactNode;
}

export function Section({title, description, testID, children}: SectionProps) {
  const {spacing} = useMetrics();
  return (
    <View testID={testID} style={[styles.section, {gap: spacing * 0.75}]}>
      <Typography role="heading" isBold color={COLORS.primaryDark}>
        {title}
      </Typography>
      {description !== undefined && (
        <Typography variant="caption">{description}</Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {alignSelf: 'stretch'},
});
