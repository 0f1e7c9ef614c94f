import {Circle, Path} from 'react-native-svg';
import {HUES} from '../../../../config/hues';
import {PAINTS} from '../../../../config/puzzles/paints';
import {COLORS} from '../../../../config/tokens';
import {
  findWrongCell,
  getCountingRoute,
  listMirrorSteps,
} from '../../../../engine/mirror/mirrorSteps';
import {
  getGridSize,
  createReflection,
  reflectCell,
} from '../../../../engine/mirror/reflection';
import type {
  MirrorDraft,
  MirrorPicture,
  PaintedCell,
} from '../../../../types/games/mirror';
import {formatPolyline} from '../../../../utils/pathData';
import {getPointKey} from '../../../../utils/vectors';
import {CountBadge} from '../drawing/CountBadge';
import {GridLayer} from '../drawing/GridLayer';
import {AxisLine} from './AxisLine';
import {CellRings} from './CellRings';
import {FoldingHalf} from './FoldingHalf';
import {HalfPicture} from './HalfPicture';

interface CountingRouteProps {
  question: MirrorPicture;
  source: PaintedCell;
  cellSize: number;
}

function CountingRoute({question, source, cellSize}: CountingRouteProps) {
  const {axisPoint, image, countedCells} = getCountingRoute(question, source);
  return (
    <>
      <GridLayer gridSize={getGridSize(question)}>
        <CellRings cells={[source, image]} />
        <Path
          d={formatPolyline([source, axisPoint, image])}
          fill="none"
          stroke={COLORS.ink}
          strokeWidth={0.07}
        />
      </GridLayer>
      {countedCells.map((cell, index) => (
        <CountBadge key={index} {...cell} cellSize={cellSize} />
      ))}
    </>
  );
}

interface MirrorExplanationProps {
  question: MirrorPicture;
  draft: MirrorDraft;
  stepIndex: number;
  cellSize: number;
}

/** One step of the worked answer. The child's own cells remain visible as small beads, and the last step frames a wrong one. */
export function MirrorExplanation({
  question,
  draft,
  stepIndex,
  cellSize,
}: MirrorExplanationProps) {
  const steps = listMirrorSteps(question, draft);
  const step = steps[stepIndex];
  const wrongCell = findWrongCell(question, draft.cells);
  const countedImages = steps
    .slice(0, stepIndex + 1)
    .flatMap(shown =>
      shown.kind === 'count' ? [reflectCell(question, shown.source)] : [],
    );
  return (
    <>
      {step.kind === 'fold' ? (
        <FoldingHalf question={question} paperColor={COLORS.blue} />
      ) : (
        <HalfPicture
          question={question}
          cells={
            step.kind === 'count'
              ? countedImages
              : createReflection(question).expectedCells
          }
        />
      )}
      <AxisLine question={question} />
      <GridLayer gridSize={getGridSize(question)}>
        {step.kind === 'complete' && wrongCell && (
          <CellRings cells={[wrongCell]} />
        )}
        {draft.cells.map(cell => (
          <Circle
            key={getPointKey(cell)}
            cx={cell.x + 0.26}
            cy={cell.y + 0.26}
            r={0.14}
            fill={HUES[PAINTS[cell.paint].hue].fill}
            stroke={COLORS.primaryDark}
            strokeWidth={0.05}
          />
        ))}
      </GridLayer>
      {step.kind === 'count' && (
        <CountingRoute
          question={question}
          source={step.source}
          cellSize={cellSize}
        />
      )}
    </>
  );
}
