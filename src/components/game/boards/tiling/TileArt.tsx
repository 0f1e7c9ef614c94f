import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import {getFootprint, getQuarterSide} from '../../../../engine/tiling/quarters';
import type {
  PlacedTile,
  TileColor,
  TileKind,
  TileShape,
} from '../../../../types/games/tiling';
import {createRegionPath} from './regionPaths';

// A pattern uses only colours that differ in lightness too: gold, then pink or blue, then violet.
const TILE_PALETTE: Record<TileColor, {fill: string; motif: string}> = {
  gold: {fill: '#FFD84D', motif: COLORS.primaryDark},
  green: {fill: '#34D399', motif: '#065F46'},
  blue: {fill: '#2AA8F0', motif: COLORS.white},
  orange: {fill: '#FB923C', motif: COLORS.white},
  pink: {fill: '#F45FA8', motif: COLORS.white},
  violet: {fill: '#7C3AED', motif: '#FFE58A'},
};

const MOTIF_PATHS: Partial<Record<TileShape, string>> = {
  meander: 'M0 .78h.14V.14h.72v.53H.4V.42h.11v.14h.24V.25h-.5v.53H1v.11H0z',
  arc: 'M1 .1a.9 .9 0 0 0-.9 .9h.3a.6 .6 0 0 1 .6-.6zM1 .68a.32 .32 0 0 0-.32 .32H1z',
  petal: 'M.06 .06Q.9 .1 .94 .94 .1 .9 .06 .06z',
};

/** An unturned tile at the origin, in cells. */
export const TileArt = memo(function TilePaths({shape, color}: TileKind) {
  const {quarters} = getFootprint(shape, 0);
  const {fill, motif} = TILE_PALETTE[color];
  const outlinePath = createRegionPath(quarters);
  const motifPath = MOTIF_PATHS[shape];
  return (
    <>
      <Path testID="tile-outline" d={outlinePath} fill={fill} />
      {motifPath ? (
        <Path d={motifPath} fill={motif} />
      ) : (
        <Path
          d={createRegionPath(
            quarters.filter(quarter => getQuarterSide(quarter) % 2 === 0),
          )}
          fill={COLORS.white}
          fillOpacity={0.12}
        />
      )}
      <Path
        d={outlinePath}
        fill="none"
        stroke={COLORS.ink}
        strokeWidth={0.04}
        strokeLinejoin="round"
      />
    </>
  );
});

interface PlacedTilesArtProps {
  tiles: PlacedTile[];
}

export function PlacedTilesArt({tiles}: PlacedTilesArtProps) {
  return tiles.map(({shape, color, x, y, turns}, index) => {
    const unturned = getFootprint(shape, 0);
    const turned = getFootprint(shape, turns);
    const transform =
      `translate(${x + turned.width / 2} ${y + turned.height / 2}) rotate(${90 * turns}) ` +
      `translate(${-unturned.width / 2} ${-unturned.height / 2})`;
    return (
      <G key={index} transform={transform}>
        <TileArt shape={shape} color={color} />
      </G>
    );
  });
}
