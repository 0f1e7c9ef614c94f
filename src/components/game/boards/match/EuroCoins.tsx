import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {listCoins} from '../../../../engine/match/quantities';
import {useMessages} from '../../../../hooks/useMessages';
import type {Size} from '../../../../types/geometry';
import {createRange} from '../../../../utils/numbers';
import {Typography} from '../../../common/Typography';

const COPPER = {fill: '#F2B08A', edge: '#9A4A22'};
const GOLD = {fill: '#FBD965', edge: '#A16A0B'};
const SILVER = {fill: '#E5E9F0', edge: '#667085'};

function getMetals(cents: number) {
  if (cents === 200) {
    return {ring: SILVER, core: GOLD};
  }
  if (cents === 100) {
    return {ring: GOLD, core: SILVER};
  }
  return cents < 10 ? {ring: COPPER, core: COPPER} : {ring: GOLD, core: GOLD};
}

/** Returns the largest diameter at which `coinCount` coins fit in rows. */
function fitDiameter(coinCount: number, {width, height}: Size): number {
  const diameters = createRange(coinCount, 1).map(columnCount =>
    Math.min(width / columnCount, height / Math.ceil(coinCount / columnCount)),
  );
  return Math.floor(Math.min(Math.max(...diameters), width / 2));
}

interface EuroCoinsProps extends Size {
  cents: number;
}

export function EuroCoins({cents, width, height}: EuroCoinsProps) {
  const {translate} = useMessages();
  const coins = listCoins(cents);
  const diameter = fitDiameter(coins.length, {width, height});
  return (
    <View style={[styles.coins, {width}]}>
      {coins.map((coin, index) => {
        const {ring, core} = getMetals(coin);
        const isEuro = coin >= 100;
        const radius = isEuro ? 47 : 44;
        return (
          <View
            key={index}
            style={[styles.coin, {width: diameter, height: diameter}]}>
            <Svg
              width={diameter}
              height={diameter}
              viewBox="-50 -50 100 100"
              style={StyleSheet.absoluteFill}>
              <Circle
                r={radius}
                fill={ring.fill}
                stroke={ring.edge}
                strokeWidth={4}
              />
              <Circle
                r={isEuro ? 33 : 37}
                fill={core.fill}
                stroke={core.edge}
                strokeWidth={2}
                strokeDasharray={isEuro ? undefined : '2 4'}
              />
            </Svg>
            <Typography size={diameter * (coin < 10 || isEuro ? 0.38 : 0.33)}>
              {isEuro
                ? translate('match.euroCoin', {value: coin / 100})
                : translate('match.centCoin', {value: coin})}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  coins: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  coin: {alignItems: 'center', justifyContent: 'center'},
});
