import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function AboutScreen() {
  return (
    <Screen testID="screen-about" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
