import type {Point} from '../types/geometry';

/** Parses the format of the SVG `points` attribute: "1,2 4,2". */
export function parsePoints(text: string): Point[] {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return {x, y};
  });
}

export function formatPolyline(points: Point[]): string {
  return points
    .map(({x, y}, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
}

export function formatPolygon(points: Point[]): string {
  return `${formatPolyline(points)}Z`;
}

export function formatCircle({x, y}: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
