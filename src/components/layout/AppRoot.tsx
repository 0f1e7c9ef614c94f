import {StatusBar} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {loadSave} from '../../store/persistence';
import {abandonRound} from '../../store/roundStatusThunks';
import {AppNavigator} from './AppNavigator';
import {ErrorBoundary} from './ErrorBoundary';
import {ErrorNotice} from './ErrorNotice';
import {SaveToast} from './SaveToast';

export function AppRoot() {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.session.loadStatus);

  return (
    <>
      <StatusBar hidden />
      {loadStatus === 'failed' && (
        <ErrorNotice errorKind="load" onRecover={() => dispatch(loadSave())} />
      )}
      {loadStatus === 'ready' && (
        <ErrorBoundary onError={() => dispatch(abandonRound())}>
          <AppNavigator />
        </ErrorBoundary>
      )}
      <SaveToast />
    </>
  );
}
