import {Screen} from '../../layout/Screen';
import {ScreenHeader} from '../../layout/ScreenHeader';

export function ResultsScreen() {
  return (
    <Screen testID="screen-results" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
