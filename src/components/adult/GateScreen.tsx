import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function GateScreen() {
  return (
    <Screen testID="screen-gate" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
