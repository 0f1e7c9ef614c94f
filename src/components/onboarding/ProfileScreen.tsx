import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function ProfileScreen() {
  return (
    <Screen testID="screen-profile" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
