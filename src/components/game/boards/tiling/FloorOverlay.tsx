import {Path} from 'react-native-svg';
import {COLORS} from '../../../../config/tokens';
import type {Quarter, TilingPuzzle} from '../../../../types/games/tiling';
import {PanelLayer} from './PanelLayer';
import {createRegionPath} from './regionPaths';
import type {TilingLayout} from './tilingLayout';

/** Lists concentric dots, outermost first, with diameters in cells. */
function listDotLayers({eyes = [], ornaments = []}: TilingPuzzle) {
  return [
    {centers: [...eyes, ...ornaments], color: COLORS.ink, diameter: 0.46},
    {centers: [...eyes, ...ornaments], color: COLORS.white, diameter: 0.39},
    {centers: ornaments, color: COLORS.blueTint, diameter: 0.28},
    {centers: eyes, color: COLORS.skyIndigo, diameter: 0.22},
  ].filter(({centers}) => centers.length > 0);
}

interface FloorOverlayProps {
  layout: TilingLayout;
  /** The regions that a hint or a caption points at. */
  regions: Quarter[][];
  puzzle: TilingPuzzle;
  isComplete: boolean;
}

export function FloorOverlay({
  layout,
  regions,
  puzzle,
  isComplete,
}: FloorOverlayProps) {
  const regionsPath = regions.map(createRegionPath).join('');
  return (
    <PanelLayer layout={layout}>
      {isComplete &&
        listDotLayers(puzzle).map(({centers, color, diameter}) => (
          <Path
            key={color}
            d={centers.map(([x, y]) => `M${x} ${y}h.001`).join('')}
            stroke={color}
            strokeWidth={diameter}
            strokeLinecap="round"
          />
        ))}
      {regions.length > 0 && (
        <>
          <Path
            d={regionsPath}
            fill={COLORS.white}
            fillOpacity={0.2}
            stroke={COLORS.gold}
            strokeWidth={0.17}
            strokeLinejoin="round"
          />
          <Path
            d={regionsPath}
            fill="none"
            stroke={COLORS.white}
            strokeWidth={0.06}
            strokeLinejoin="round"
          />
        </>
      )}
    </PanelLayer>
  );
}
