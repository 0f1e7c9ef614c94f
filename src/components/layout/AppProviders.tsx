import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {COLORS} from '../../config/tokens';
import {ServicesContext} from '../../hooks/useServices';
import {createAppStore} from '../../store/createAppStore';
import {loadSave} from '../../store/persistence';
import type {Services} from '../../types/services';
import {AudioProvider} from './AudioProvider';
import {MessagesProvider} from './MessagesProvider';
import {MetricsProvider} from './MetricsProvider';
import {MotionProvider} from './MotionProvider';
import {TapGuardProvider} from './TapGuardProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({services, children}: AppProvidersProps) {
  const [store] = useState(() => createAppStore(services));

  // Above SafeAreaProvider, which mounts its children only after it has the insets.
  useEffect(() => {
    store.dispatch(loadSave());
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <MetricsProvider>
              <MessagesProvider>
                <MotionProvider>
                  <AudioProvider>
                    <TapGuardProvider>{children}</TapGuardProvider>
                  </AudioProvider>
                </MotionProvider>
              </MessagesProvider>
            </MetricsProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: COLORS.night},
});
