import {G, Path} from 'react-native-svg';
import {STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {COLORS} from '../../../../config/tokens';
import {analyzeDraft, getPenStar} from '../../../../engine/tracing/drawing';
import type {TracingDraft, TracingTask} from '../../../../types/games/tracing';
import {
  formatCircle,
  formatPolygon,
  formatPolyline,
} from '../../../../utils/pathData';
import {getPointKey} from '../../../../utils/vectors';
import {GridLayer} from '../drawing/GridLayer';
import {GlowLine} from './GlowLine';
import {Stars} from './Stars';

const RING_RADIUS = 0.34;

interface DraftLinesProps {
  question: TracingTask;
  draft: TracingDraft;
  highlights: string[];
}

/** The given sides and the child's drawing, with a ring where the next line starts. */
export function DraftLines({question, draft, highlights}: DraftLinesProps) {
  const outline = analyzeDraft(question, draft);
  const penStar = getPenStar(question, draft);
  const joinedStars = [question.givenLine, ...draft.lines].flat();
  const highlightPath = joinedStars
    .filter(star => highlights.includes(getPointKey(star)))
    .map(star => formatCircle(star, RING_RADIUS))
    .join('');
  return (
    <GridLayer gridSize={STAR_GRID_SIZE}>
      {outline.kind === 'closed' && (
        <Path
          d={formatPolygon(outline.corners)}
          fill={COLORS.primaryTint}
          fillOpacity={0.22}
        />
      )}
      <GlowLine
        testID="given-line"
        path={formatPolyline(question.givenLine)}
        color={COLORS.blue}
      />
      <GlowLine
        testID="drawn-lines"
        path={draft.lines.map(formatPolyline).join('')}
        color={COLORS.primaryLight}
      />
      <G strokeWidth={0.06}>
        {penStar && (
          <Path
            d={formatCircle(penStar, RING_RADIUS)}
            fill={COLORS.primary}
            stroke={COLORS.white}
          />
        )}
        <Path d={highlightPath} fill={COLORS.gold} stroke={COLORS.night} />
      </G>
      <Stars stars={joinedStars} hasDiscs />
    </GridLayer>
  );
}
