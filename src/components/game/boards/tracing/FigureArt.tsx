import {G, Path} from 'react-native-svg';
import {HUES} from '../../../../config/hues';
import {TRACING_FIGURES} from '../../../../config/puzzles/tracingFigures';
import {COLORS} from '../../../../config/tokens';
import {listFigureLines} from '../../../../engine/tracing/figures';
import type {FigureId} from '../../../../types/games/tracing';
import {formatPolygon, formatPolyline} from '../../../../utils/pathData';

interface FigureArtProps {
  figureId: FigureId;
}

export function FigureArt({figureId}: FigureArtProps) {
  const {pieces, lightDetails, darkDetails, curves} = TRACING_FIGURES[figureId];
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {pieces.map(({hue, corners}, index) => (
        <Path
          key={index}
          d={formatPolygon(corners)}
          fill={HUES[hue].fill}
          fillOpacity={0.92}
        />
      ))}
      <Path d={lightDetails} fill={COLORS.paper} />
      <Path d={darkDetails} fill={COLORS.skyIndigo} />
      <Path
        d={curves}
        fill="none"
        stroke={COLORS.blueTint}
        strokeWidth={0.05}
      />
      <Path
        testID="figure-lines"
        d={listFigureLines(figureId).map(formatPolyline).join('')}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={0.05}
      />
    </G>
  );
}
