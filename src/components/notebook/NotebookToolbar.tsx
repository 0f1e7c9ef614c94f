import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../../config/tokens';
import type {NotebookAction} from '../../engine/notebook/reduceNotebook';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {Typography} from '../common/Typography';

interface NotebookToolbarProps {
  isEntering: boolean;
  canShowSteps: boolean;
  dispatch(action: NotebookAction): void;
}

export const NotebookToolbar = memo(function NotebookTools({
  isEntering,
  canShowSteps,
  dispatch,
}: NotebookToolbarProps) {
  const navigation = useNavigation();
  const {translate} = useMessages();
  const {isPhone, isPortrait, scaleSize, spacing} = useMetrics();
  return (
    <>
      <IconButton
        testID="back"
        icon="back"
        label={translate('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={[styles.title, {gap: spacing}]}>
        <Icon
          name="notebook"
          size={scaleSize(26, 34)}
          color={COLORS.goldLight}
        />
        {(!isPhone || isPortrait) && (
          <Typography
            variant="heading"
            role="heading"
            color={COLORS.white}
            numberOfLines={1}>
            {translate('notebook.title')}
          </Typography>
        )}
      </View>
      {isEntering && (
        <IconButton
          testID="notebook-clear"
          icon="trash"
          label={translate('notebook.clear')}
          onPress={() => dispatch({type: 'clearPage'})}
        />
      )}
      {canShowSteps && (
        <IconButton
          testID="notebook-watch"
          icon="bulb"
          tone="gold"
          label={translate('notebook.watch')}
          onPress={() => dispatch({type: 'selectStep', stepIndex: 0})}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.large,
    backgroundColor: COLORS.panel,
  },
});
