import {Image, StyleSheet, View} from 'react-native';
import tile1 from '../../../../assets/backgrounds/map_1.webp';
import tile2 from '../../../../assets/backgrounds/map_2.webp';
import tile3 from '../../../../assets/backgrounds/map_3.webp';
import tile4 from '../../../../assets/backgrounds/map_4.webp';
import tile5 from '../../../../assets/backgrounds/map_5.webp';
import tile6 from '../../../../assets/backgrounds/map_6.webp';
import tile7 from '../../../../assets/backgrounds/map_7.webp';
import tile8 from '../../../../assets/backgrounds/map_8.webp';
import type {MapLayout} from './mapLayout';
import {MAP_SIZE, MAP_TILE_WIDTH} from './trailGeometry';

// As one image the map would exceed the maximum texture size of older GPUs.
const TILES = [tile1, tile2, tile3, tile4, tile5, tile6, tile7, tile8];

interface MapArtProps {
  layout: MapLayout;
}

export function MapArt({layout: {scale, artTop}}: MapArtProps) {
  const tileSize = {
    width: MAP_TILE_WIDTH * scale,
    height: MAP_SIZE.height * scale,
  };
  return (
    <View aria-hidden style={[styles.row, {top: artTop}]}>
      {TILES.map((tile, index) => (
        <Image
          key={index}
          source={tile}
          resizeMode="stretch"
          fadeDuration={0}
          style={tileSize}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
});
