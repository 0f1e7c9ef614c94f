import {StyleSheet, View} from 'react-native';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {drawRocks} from '../props/rocks';
import {Smoke} from '../props/Smoke';
import {Ship} from './Ship';

const RUBBLE = drawRocks(
  [88, 273, 0.7],
  [356, 268, -0.75],
  [300, 280, 0.52],
  [252, 289, -0.28],
  [150, 290, 0.24],
);

interface WreckProps {
  /** The width of the layout box, whose height is 0.75 of it. */
  width: number;
}

/** The ship without its parts, nose down in the rocks. */
export function Wreck({width}: WreckProps) {
  return (
    <View>
      <Smoke
        source={{x: width * 0.15, y: width * 0.42}}
        drift={{x: -width * 0.04, y: -width * 0.55}}
        puffSize={width * 0.22}
      />
      <View style={styles.tilted}>
        <Ship width={width} regionIds={[]} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <DrawingSvg
          drawing={RUBBLE}
          viewBox="0 0 400 300"
          width={width}
          height={width * 0.75}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: {transform: [{rotate: '14deg'}]},
});
