import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useMetrics} from '../../hooks/useMetrics';
import {Card} from './Card';
import {Overlay} from './Overlay';
import {Typography} from './Typography';

interface DialogProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  testID?: string;
  /** The buttons. */
  children: ReactNode;
}

export function Dialog({
  title,
  message,
  illustration,
  testID,
  children,
}: DialogProps) {
  const {scaleSize, spacing} = useMetrics();
  return (
    <Overlay label={title} testID={testID}>
      <Card style={[styles.card, {maxWidth: scaleSize(480, 760)}]}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={[
            styles.content,
            {gap: spacing, padding: spacing},
          ]}>
          {illustration}
          <Typography variant="title" role="heading" align="center">
            {title}
          </Typography>
          {message !== undefined && (
            <Typography align="center">{message}</Typography>
          )}
        </ScrollView>
        <View style={[styles.buttons, {gap: spacing, marginBottom: spacing}]}>
          {children}
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1, width: '100%'},
  content: {alignItems: 'center'},
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
