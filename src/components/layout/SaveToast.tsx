import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOAST_DURATION_MS} from '../../config/motion';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {useSafePadding} from '../../hooks/useSafePadding';
import {hideSaveToast} from '../../store/sessionSlice';
import {Card} from '../common/Card';
import {Typography} from '../common/Typography';

export function SaveToast() {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(state => state.session.isSaveToastVisible);
  const safePadding = useSafePadding();
  const text = useMessages().translate('errors.saveFailed');
  useAnnouncement(isVisible ? text : null);

  useEffect(() => {
    const timeout = isVisible
      ? setTimeout(() => dispatch(hideSaveToast()), TOAST_DURATION_MS)
      : undefined;
    return () => clearTimeout(timeout);
  }, [dispatch, isVisible]);

  return (
    isVisible && (
      <View style={[StyleSheet.absoluteFill, styles.container, safePadding]}>
        <Card tone="retry" role="alert" testID="toast">
          <Typography isBold>{text}</Typography>
        </Card>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', pointerEvents: 'none'},
});
