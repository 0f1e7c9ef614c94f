import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function SceneScreen() {
  return (
    <Screen testID="screen-scene" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
