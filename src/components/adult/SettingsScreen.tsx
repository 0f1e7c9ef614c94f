import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function SettingsScreen() {
  return (
    <Screen testID="screen-settings" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
