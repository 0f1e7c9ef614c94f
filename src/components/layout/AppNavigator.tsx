import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {COLORS} from '../../config/tokens';
import {useAppStore} from '../../hooks/useAppStore';
import {useIsMotionEnabled} from '../../hooks/useIsMotionEnabled';
import {selectActiveProfile} from '../../store/selectors';
import type {RouteParams} from '../../types/navigation';
import {AboutScreen} from '../adult/AboutScreen';
import {AdultScreen} from '../adult/AdultScreen';
import {GateScreen} from '../adult/GateScreen';
import {SettingsScreen} from '../adult/SettingsScreen';
import {LogbookScreen} from '../adventure/logbook/LogbookScreen';
import {MapScreen} from '../adventure/map/MapScreen';
import {ResultsScreen} from '../adventure/results/ResultsScreen';
import {UnitScreen} from '../adventure/UnitScreen';
import {ActivityScreen} from '../game/ActivityScreen';
import {NotebookScreen} from '../notebook/NotebookScreen';
import {PickerScreen} from '../onboarding/PickerScreen';
import {ProfileScreen} from '../onboarding/ProfileScreen';
import {SceneScreen} from '../story/SceneScreen';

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
      <Stack.Navigator
        screenOptions={{headerShown: false, gestureEnabled: false, animation}}>
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Scene" component={SceneScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Unit" component={UnitScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="Logbook" component={LogbookScreen} />
        <Stack.Screen name="Notebook" component={NotebookScreen} />
        <Stack.Screen name="Gate" component={GateScreen} />
        <Stack.Screen name="Adult" component={AdultScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
