import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function AdultScreen() {
  return (
    <Screen testID="screen-adult" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
