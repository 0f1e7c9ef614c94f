import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../config/tokens';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {IconButton} from '../common/IconButton';
import {Typography} from '../common/Typography';

interface ScreenHeaderProps {
  title: string;
  /** Controls at the end of the row. On an upright screen they get a row of their own. */
  children?: ReactNode;
}

export function ScreenHeader({title, children}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const {translate} = useMessages();
  const {isPortrait, spacing} = useMetrics();
  return (
    <View
      style={[styles.header, isPortrait && styles.wrapping, {gap: spacing}]}>
      <IconButton
        testID="back"
        icon="back"
        label={translate('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={[styles.titleArea, isPortrait && styles.wholeTitle]}>
        <View style={[styles.titlePanel, {paddingHorizontal: spacing * 1.8}]}>
          <Typography
            variant="title"
            role="heading"
            color={COLORS.white}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {title}
          </Typography>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  titleArea: {flex: 1, flexDirection: 'row'},
  wholeTitle: {flexBasis: '70%'},
  titlePanel: {
    flexShrink: 1,
    paddingVertical: 6,
    borderRadius: RADII.large,
    backgroundColor: COLORS.panel,
  },
});
