import {Screen} from '../../layout/Screen';
import {ScreenHeader} from '../../layout/ScreenHeader';

export function LogbookScreen() {
  return (
    <Screen testID="screen-logbook" backdropId="menu">
      <ScreenHeader title="" />
    </Screen>
  );
}
