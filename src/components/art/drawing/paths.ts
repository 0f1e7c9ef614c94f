import type {PathTransform} from '../../../types/drawing';

const POINT_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

const UNIT_CIRCLE =
  'M-1 0C-1 -0.552 -0.552 -1 0 -1C0.552 -1 1 -0.552 1 0C1 0.552 0.552 1 0 1C-0.552 1 -1 0.552 -1 0Z';

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function transformPath(path: string, transform: PathTransform): string {
  const {x = 0, y = 0, rotation = 0, scaleX = 1, scaleY = 1} = transform;
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  return path.replace(POINT_PATTERN, (_, pointX: string, pointY: string) => {
    const scaledX = Number(pointX) * scaleX;
    const scaledY = Number(pointY) * scaleY;
    return formatPoint(
      x + scaledX * cosine - scaledY * sine,
      y + scaledX * sine + scaledY * cosine,
    );
  });
}

/** Returns `path` together with its reflection in the vertical line x = `axisX`. */
export function mirrorPath(path: string, axisX = 100): string {
  return path + transformPath(path, {x: 2 * axisX, scaleX: -1});
}

/** Returns the bounding box of the points of `path`, control points included. */
export function measurePath(path: string) {
  const numbers = (path.match(/-?[\d.]+/g) ?? []).map(Number);
  const xValues = numbers.filter((_, index) => index % 2 === 0);
  const yValues = numbers.filter((_, index) => index % 2 === 1);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

export function traceEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  rotation = 0,
): string {
  return transformPath(UNIT_CIRCLE, {
    x,
    y,
    rotation,
    scaleX: radiusX,
    scaleY: radiusY,
  });
}

export function traceCircles(
  ...circles: [x: number, y: number, radius: number][]
): string {
  return circles
    .map(([x, y, radius]) => traceEllipse(x, y, radius, radius))
    .join('');
}

export function traceBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}L${right - radius} ${y}Q${right} ${y} ${right} ${y + radius}` +
    `L${right} ${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}` +
    `L${x + radius} ${bottom}Q${x} ${bottom} ${x} ${bottom - radius}` +
    `L${x} ${y + radius}Q${x} ${y} ${x + radius} ${y}Z`
  );
}

/** Formats the point of an ellipse at `turns` clockwise turns from its top. */
function formatEllipsePoint(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  turns: number,
): string {
  const angle = turns * 2 * Math.PI;
  return formatPoint(
    x + radiusX * Math.sin(angle),
    y - radiusY * Math.cos(angle),
  );
}

/** Traces an ellipse edged with round lobes, for curls, fur, petals and clouds. */
export function traceScallops(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  lobeCount: number,
): string {
  const controlScale = 1 + 3.2 / lobeCount;
  const formatLobePoint = (lobeIndex: number, scale: number) =>
    formatEllipsePoint(
      x,
      y,
      radiusX * scale,
      radiusY * scale,
      lobeIndex / lobeCount,
    );
  const lobes = Array.from(
    {length: lobeCount},
    (_, index) =>
      `C${formatLobePoint(index + 0.15, controlScale)} ${formatLobePoint(index + 0.85, controlScale)} ${formatLobePoint(index + 1, 1)}`,
  );
  return `M${formatLobePoint(0, 1)}${lobes.join('')}Z`;
}

export function traceStar(
  x: number,
  y: number,
  radius: number,
  tipCount = 5,
  innerRatio = 0.5,
): string {
  const points = Array.from({length: tipCount * 2}, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return formatEllipsePoint(x, y, distance, distance, index / (tipCount * 2));
  });
  return `M${points.join('L')}Z`;
}
