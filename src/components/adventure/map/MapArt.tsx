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
  /** Lets the tiles in view be decoded first. Both arguments are in art units. */
  isSpanDrawn(centerX: number, spanWidth: number): boolean;
}

export function MapArt({
  layout: {scale, artTop, contentWidth},
  isSpanDrawn,
}: MapArtProps) {
  const width = MAP_TILE_WIDTH * scale;
  const height = MAP_SIZE.height * scale;
  return (
    <View
      aria-hidden
      style={[styles.art, {top: artTop, width: contentWidth, height}]}>
      {TILES.map(
        (tile, index) =>
          isSpanDrawn((index + 0.5) * MAP_TILE_WIDTH, MAP_TILE_WIDTH) && (
            <Image
              key={index}
              source={tile}
              resizeMode="stretch"
              fadeDuration={0}
              style={[styles.tile, {left: index * width, width, height}]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  art: {position: 'absolute', left: 0, pointerEvents: 'none'},
  tile: {position: 'absolute'},
});
