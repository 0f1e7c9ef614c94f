import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS, RADII} from '../../../config/tokens';
import {useMetrics} from '../../../hooks/useMetrics';
import {BLUE} from '../../art/drawing/palette';
import {LogbookPage} from './LogbookPage';
import {SpiralBinding} from './SpiralBinding';

interface LogbookSpreadProps {
  firstPage: ReactNode;
  secondPage: ReactNode;
}

/** Orestis's notebook lying open: two pages side by side, or stacked in portrait. */
export function LogbookSpread({firstPage, secondPage}: LogbookSpreadProps) {
  const {isPortrait, scaleSize} = useMetrics();
  return (
    <View
      style={[
        styles.cover,
        !isPortrait && styles.landscape,
        {padding: scaleSize(4, 12)},
      ]}>
      <LogbookPage>{firstPage}</LogbookPage>
      <SpiralBinding />
      <LogbookPage>{secondPage}</LogbookPage>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    backgroundColor: BLUE[1],
    borderColor: COLORS.ink,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
  },
  landscape: {flexDirection: 'row'},
});
