import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, RADII, TONES} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {useMetrics} from '../../../hooks/useMetrics';
import {SpringButton} from '../../common/SpringButton';
import {getToneStyle} from '../../common/toneStyle';
import {Typography} from '../../common/Typography';

const TAB_IDS = ['creatures', 'ship', 'story'] as const;

export type LogbookTabId = (typeof TAB_IDS)[number];

interface LogbookTabsProps {
  selectedTabId: LogbookTabId;
  onSelect(tabId: LogbookTabId): void;
}

/** Index tabs. A negative margin tucks them behind the cover below. */
export function LogbookTabs({selectedTabId, onSelect}: LogbookTabsProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  return (
    <View
      role="tablist"
      style={[styles.tabs, {marginBottom: -spacing - BORDER_WIDTH}]}>
      {TAB_IDS.map(tabId => {
        const isSelected = tabId === selectedTabId;
        const tone = isSelected ? 'gold' : 'lilac';
        const sizeStyle = {
          width: scaleSize(90, 150),
          height: isSelected ? scaleSize(53, 74) : scaleSize(46, 60),
        };
        return (
          <SpringButton
            key={tabId}
            role="tab"
            aria-selected={isSelected}
            testID={`logbook-tab-${tabId}`}
            activation="everyTap"
            onPress={() => onSelect(tabId)}
            style={[getToneStyle(tone), styles.tab, sizeStyle]}>
            <Typography size={scaleSize(14, 22)} color={TONES[tone].text}>
              {translate(`logbook.tabs.${tabId}`)}
            </Typography>
          </SpringButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'flex-end',
    gap: 4,
    marginRight: RADII.card,
  },
  tab: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
});
