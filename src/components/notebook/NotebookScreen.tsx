import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

export function NotebookScreen() {
  return (
    <Screen testID="screen-notebook" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
