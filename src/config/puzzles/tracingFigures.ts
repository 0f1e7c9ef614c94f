import type {FigureId, TracingFigure} from '../../types/games/tracing';
import type {Hue} from '../../types/hue';
import {formatCircle, parsePoints} from '../../utils/pathData';

function createPiece(hue: Hue, corners: string) {
  return {hue, corners: parsePoints(corners)};
}

function formatCircles(radius: number, centers: string): string {
  return parsePoints(centers)
    .map(center => formatCircle(center, radius))
    .join('');
}

function formatClouds(origins: string): string {
  return parsePoints(origins)
    .map(
      ({x, y}) =>
        `M${x} ${y}a.19 .19 0 0 1 .05 -.37a.3 .3 0 0 1 .56 -.08a.23 .23 0 0 1 .12 .45Z`,
    )
    .join('');
}

export const TRACING_FIGURES: Record<FigureId, TracingFigure> = {
  house: {
    pieces: [
      createPiece('yellow', '1,2 4,2 4,5 1,5'),
      createPiece('pink', '0,2 2,0 3,0 5,2'),
      createPiece('blue', '4,3 7,3 7,5 4,5'),
      createPiece('orange', '4,2 5,2 7,3 4,3'),
    ],
    lightDetails:
      formatCircles(0.32, '2.5,1.1 5,4 6,4') + formatClouds('5.7,1'),
    darkDetails:
      'M2 4.97c-.15 -1.9 1.15 -1.9 1 0Z' +
      formatCircles(0.22, '2.5,1.1 5,4 6,4'),
    curves: 'M4.1 .75q-.2 -.25 .1 -.45t.1 -.5',
  },
  rocket: {
    pieces: [
      createPiece('blue', '2,2 5,2 5,4 2,4'),
      createPiece('pink', '5,2 7,3 5,4'),
      createPiece('violet', '1,1 3,1 4,2 2,2'),
      createPiece('violet', '2,4 4,4 3,5 1,5'),
      createPiece('orange', '2,2 2,4 0,3'),
    ],
    lightDetails:
      formatCircles(0.4, '3,3 4.15,3') +
      'M1.95 2.6q-.6 .1 -1 .4q.4 .3 1 .4ZM6.2 0a.55 .55 0 1 0 .6 .7a.45 .45 0 0 1 -.6 -.7Z',
    darkDetails: formatCircles(0.28, '3,3 4.15,3'),
    curves: 'M-.2 2.1q.4 -.2 .9 0M-.2 3.9q.4 .2 .9 0',
  },
  plane: {
    pieces: [
      createPiece('pink', '0,0 2,2 0,2'),
      createPiece('yellow', '0,2 6,2 7,3 6,4 2,4'),
      createPiece('blue', '2,0 3,0 5,2 3,2'),
      createPiece('blue', '3,4 5,4 3,5 2,5'),
    ],
    lightDetails:
      formatCircles(0.3, '2.6,3 3.6,3 4.6,3') + formatClouds('5.8,.9 0,4.9'),
    darkDetails:
      formatCircles(0.21, '2.6,3 3.6,3 4.6,3') +
      'M5.5 2.35q.6 0 .9 .65q-1 .15 -.9 -.65Z',
    curves: 'M7.15 2.2q.3 .8 0 1.6',
  },
  boat: {
    pieces: [
      createPiece('yellow', '3,0 3,3 1,3'),
      createPiece('pink', '3,0 6,2 3,3'),
      createPiece('blue', '2,3 5,3 5,4 2,4'),
      createPiece('orange', '0,4 7,4 6,5 1,5'),
    ],
    lightDetails:
      formatCircles(0.22, '2.7,3.5 3.5,3.5 4.3,3.5') +
      formatClouds('.2,1 6.1,.7'),
    darkDetails: formatCircles(0.14, '2.7,3.5 3.5,3.5 4.3,3.5'),
    curves: 'M0 5.25q.25 -.18 .5 0' + 't.5 0'.repeat(13),
  },
  castle: {
    pieces: [
      createPiece('blue', '0,2 2,2 2,5 0,5'),
      createPiece('blue', '5,2 7,2 7,5 5,5'),
      createPiece('pink', '0,2 1,0 2,2'),
      createPiece('pink', '5,2 6,0 7,2'),
      createPiece('violet', '2,3 5,3 5,5 2,5'),
      createPiece('green', '3,0 5,1 3,1'),
    ],
    lightDetails: formatCircles(0.32, '1,3 6,3'),
    darkDetails:
      'M2.95 4.97c-.15 -1.8 1.25 -1.8 1.1 0Z' + formatCircles(0.22, '1,3 6,3'),
    curves: 'M3 1q-.12 1 0 2',
  },
  turtle: {
    pieces: [
      createPiece('orange', '0,3 1,1 4,1 5,3'),
      createPiece('yellow', '0,3 5,3 4,4 1,4'),
      createPiece('green', '5,3 5,1 6,0 7,1 7,3'),
      createPiece('green', '1,4 2,4 2,5 0,5'),
      createPiece('green', '3,4 4,4 5,5 3,5'),
    ],
    lightDetails: formatCircles(
      0.26,
      '5.65,1.5 6.35,1.5 1.4,2.35 2.5,2.35 3.6,2.35 1.95,1.6 3.05,1.6',
    ),
    darkDetails:
      formatCircles(0.14, '5.7,1.52 6.4,1.52') +
      'M5.55 2.15q.45 .15 .9 0q-.45 .7 -.9 0Z',
    curves: 'M5.8 5.2q0 -.4 -.2 -.6M6 5.2q0 -.5 .25 -.8M6.2 5.2q.1 -.3 .4 -.35',
  },
  fish: {
    pieces: [
      createPiece('orange', '4,1 6,3 4,5'),
      createPiece('yellow', '2,3 4,1 4,5'),
      createPiece('pink', '0,1 2,3 0,5 1,3'),
      createPiece('blue', '2,0 4,1 3,2'),
      createPiece('blue', '3,4 4,5 2,5'),
    ],
    lightDetails:
      formatCircles(0.3, '4.8,2.65') +
      formatCircles(0.11, '6.5,2.2 6.9,1.5 6.5,.8'),
    darkDetails:
      formatCircles(0.16, '4.88,2.65') +
      'M4.6 3.35q.45 .15 .8 -.1q-.25 .6 -.8 .1Z',
    curves: 'M3.5 2.3q-.35 .3 0 .6M3.5 3.1q-.35 .3 0 .6M3 2.7q-.35 .3 0 .6',
  },
  dog: {
    pieces: [
      createPiece('yellow', '5,0 7,0 7,2 5,2'),
      createPiece('orange', '2,2 6,2 5,4 1,4'),
      createPiece('brown', '5,0 5,2 4,1'),
      createPiece('brown', '2,2 0,1 1,0'),
      createPiece('yellow', '1,4 3,4 1,5'),
      createPiece('yellow', '4,4 5,4 6,5'),
    ],
    lightDetails: formatCircles(0.24, '5.6,.7 6.4,.7 2.7,3.2 3.6,2.7 4.4,3.3'),
    darkDetails:
      formatCircles(0.13, '5.63,.72 6.43,.72 6,1.2') +
      'M5.6 1.45q.4 .15 .8 0q-.4 .6 -.8 0Z',
    curves: 'M-.2 .5q.1 -.5 .6 -.7M1.6 0q.35 .3 .35 .75',
  },
  kite: {
    pieces: [
      createPiece('pink', '7,0 6,3 5,2'),
      createPiece('blue', '6,3 3,4 5,2'),
      createPiece('green', '3,4 4,1 5,2'),
      createPiece('yellow', '4,1 7,0 5,2'),
      createPiece('orange', '1,3 0,3 0,4'),
      createPiece('orange', '1,3 2,3 2,2'),
    ],
    lightDetails: formatClouds('1.8,.8 5.8,4.9'),
    darkDetails: '',
    curves: 'M3 4C2 5.4 1.2 4.2 1 3S1 1.2 0 1',
  },
  balloon: {
    pieces: [
      createPiece('pink', '2,0 3,4 1,2'),
      createPiece('yellow', '2,0 5,0 4,4 3,4'),
      createPiece('blue', '5,0 6,2 4,4'),
      createPiece('brown', '3,4 4,4 4,5 3,5'),
    ],
    lightDetails:
      formatCircles(0.24, '3.1,1.2 3.9,1.2') +
      formatClouds('.3,4.4 5.8,4.8 6.4,.9'),
    darkDetails:
      formatCircles(0.13, '3.12,1.22 3.88,1.22') +
      'M3.1 1.8q.4 .15 .8 0q-.4 .7 -.8 0Z',
    curves: 'M-.1 .8q.2 -.25 .4 0q.2 -.25 .4 0',
  },
};
