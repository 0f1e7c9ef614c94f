import {createDefinition, createElement, type Definition} from './elements';

/** Bare colours are spaced evenly. */
export type Stop = string | [offset: number, color: string];

const VECTOR_BY_DIRECTION = {
  down: {x2: 0, y2: 1},
  right: {x2: 1, y2: 0},
  diagonal: {x2: 1, y2: 1},
};

export type Direction = keyof typeof VECTOR_BY_DIRECTION;

function createStops(stops: Stop[]): string[] {
  return stops.map((stop, index) => {
    const [offset, color] =
      typeof stop === 'string' ? [index / (stops.length - 1), stop] : stop;
    return createElement('stop', {offset, 'stop-color': color});
  });
}

export function createGradient(
  stops: Stop[],
  direction: Direction = 'down',
): Definition {
  return createDefinition(
    'linearGradient',
    VECTOR_BY_DIRECTION[direction],
    createStops(stops),
  );
}

export function createRadialGradient(
  stops: Stop[],
  circle = {cx: 0.5, cy: 0.5, r: 0.5},
): Definition {
  return createDefinition('radialGradient', circle, createStops(stops));
}
