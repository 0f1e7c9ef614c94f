import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {COLORS} from '../../config/tokens';
import {useAppStore} from '../../hooks/useAppStore';
import {useIsMotionEnabled} from '../../hooks/useIsMotionEnabled';
import {selectActiveProfile} from '../../store/selectors';
import type {RouteParams} from '../../types/navigation';
import {PickerScreen} from '../onboarding/PickerScreen';
import {LazyScreen, LazyScreenProvider} from './LazyScreen';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: COLORS.night},
};

// A profile is active at mount only when the error boundary has remounted the navigator.
const RECOVERY_STATE = {routes: [{name: 'Picker'}, {name: 'Map'}]};

export function AppNavigator() {
  const hasActiveProfile =
    selectActiveProfile(useAppStore().getState()) !== undefined;
  const animation = useIsMotionEnabled() ? 'fade' : 'none';
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{enabled: false}}
      initialState={hasActiveProfile ? RECOVERY_STATE : undefined}>
      <LazyScreenProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            gestureEnabled: false,
            animation,
          }}>
          <Stack.Screen name="Picker" component={PickerScreen} />
          <Stack.Screen name="Profile" component={LazyScreen} />
          <Stack.Screen name="Scene" component={LazyScreen} />
          <Stack.Screen name="Map" component={LazyScreen} />
          <Stack.Screen name="Unit" component={LazyScreen} />
          <Stack.Screen name="Activity" component={LazyScreen} />
          <Stack.Screen name="Results" component={LazyScreen} />
          <Stack.Screen name="Logbook" component={LazyScreen} />
          <Stack.Screen name="Notebook" component={LazyScreen} />
          <Stack.Screen name="Gate" component={LazyScreen} />
          <Stack.Screen name="Adult" component={LazyScreen} />
          <Stack.Screen name="Settings" component={LazyScreen} />
          <Stack.Screen name="About" component={LazyScreen} />
        </Stack.Navigator>
      </LazyScreenProvider>
    </NavigationContainer>
  );
}
