import {G, Path} from 'react-native-svg';
import {STAR_GRID_SIZE} from '../../../../config/puzzles/shapes';
import {COLORS} from '../../../../config/tokens';
import {listSides} from '../../../../engine/tracing/polygon';
import {listTracingSteps} from '../../../../engine/tracing/tracingRules';
import type {TracingDraft, TracingTask} from '../../../../types/games/tracing';
import {formatPolyline} from '../../../../utils/pathData';
import {interpolatePoint} from '../../../../utils/vectors';
import {CountBadge} from '../drawing/CountBadge';
import {GridLayer} from '../drawing/GridLayer';
import {SolvedShape} from './SolvedShape';

interface TracingExplanationProps {
  question: TracingTask;
  draft: TracingDraft;
  stepIndex: number;
  cellSize: number;
}

/** One step of the worked answer. The child's own drawing stays on show as a dotted line. */
export function TracingExplanation({
  question,
  draft,
  stepIndex,
  cellSize,
}: TracingExplanationProps) {
  const {sampleCorners} = question;
  const steps = listTracingSteps(question);
  const properties = steps
    .slice(0, stepIndex + 1)
    .filter(step => step !== 'definition' && step !== 'sides');
  const draftPath = draft.lines.map(formatPolyline).join('');
  return (
    <>
      <SolvedShape corners={sampleCorners} properties={properties} />
      <GridLayer gridSize={STAR_GRID_SIZE}>
        <G fill="none" strokeLinecap="round" strokeDasharray={[0.06, 0.2]}>
          <Path d={draftPath} stroke={COLORS.night} strokeWidth={0.13} />
          <Path d={draftPath} stroke={COLORS.primaryLight} strokeWidth={0.08} />
        </G>
      </GridLayer>
      {steps[stepIndex] === 'sides' &&
        listSides(sampleCorners).map(({start, end}, index) => (
          <CountBadge
            key={index}
            count={index + 1}
            position={interpolatePoint(start, end, 0.5)}
            cellSize={cellSize}
          />
        ))}
    </>
  );
}
