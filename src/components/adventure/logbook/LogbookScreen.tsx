import {useState} from 'react';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useMessages} from '../../../hooks/useMessages';
import {useMusic} from '../../../hooks/useMusic';
import {selectActiveUnits} from '../../../store/selectors';
import {Screen} from '../../layout/Screen';
import {ScreenHeader} from '../../layout/ScreenHeader';
import {CreaturePages} from './CreaturePages';
import {LogbookTabs, type LogbookTabId} from './LogbookTabs';
import {ShipPages} from './ShipPages';
import {StoryPages} from './StoryPages';

const PAGES = {creatures: CreaturePages, ship: ShipPages, story: StoryPages};

export function LogbookScreen() {
  const {translate} = useMessages();
  const units = useAppSelector(selectActiveUnits);
  const [tabId, setTabId] = useState<LogbookTabId>('creatures');
  useMusic('menu');
  const Pages = PAGES[tabId];
  return (
    <Screen testID="screen-logbook" backdropId="menu">
      <ScreenHeader title={translate('logbook.title')}>
        <LogbookTabs selectedTabId={tabId} onSelect={setTabId} />
      </ScreenHeader>
      <Pages units={units} />
    </Screen>
  );
}
