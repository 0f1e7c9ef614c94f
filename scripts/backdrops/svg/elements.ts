import {createHash} from 'node:crypto';
import type {Rectangle} from '../../../src/types/geometry';

/** SVG source. Nested arrays are drawn in order, back to front. */
export type Markup = string | Markup[];

type Attributes = Record<string, string | number>;

/** A gradient, clip path, mask or filter, with the `url(#id)` that refers to it. */
export interface Definition {
  url: string;
  markup: string;
}

export type Paint = string | Definition;

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

export function createElement(
  tag: string,
  attributes: Attributes,
  children: Markup = '',
): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return `<${tag}${attributeText}>${joinMarkup(children)}</${tag}>`;
}

/** The id is a hash of the content, so definitions need no shared registry. */
export function createDefinition(
  tag: string,
  attributes: Attributes,
  children: Markup,
): Definition {
  const content = createElement(tag, attributes, children);
  const id = `d${createHash('sha1').update(content).digest('hex').slice(0, 12)}`;
  return {
    url: `url(#${id})`,
    markup: createElement(tag, {id, ...attributes}, children),
  };
}

export function createDocument(
  {x, y, width, height}: Rectangle,
  pixelsPerUnit: number,
  content: Markup,
): Buffer {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: Math.round(width * pixelsPerUnit),
    height: Math.round(height * pixelsPerUnit),
    viewBox: `${x} ${y} ${width} ${height}`,
    'color-interpolation-filters': 'sRGB',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return Buffer.from(createElement('svg', attributes, content));
}

function drawPainted(
  tag: string,
  property: 'fill' | 'stroke',
  paint: Paint,
  attributes: Attributes,
): Markup {
  return typeof paint === 'string'
    ? createElement(tag, {...attributes, [property]: paint})
    : [
        paint.markup,
        createElement(tag, {...attributes, [property]: paint.url}),
      ];
}

export function drawPath(d: string, fill: Paint, opacity = 1): Markup {
  return drawPainted('path', 'fill', fill, {d, 'fill-opacity': opacity});
}

export function drawStroke(
  d: string,
  paint: Paint,
  width: number,
  opacity = 1,
): Markup {
  return drawPainted('path', 'stroke', paint, {
    d,
    fill: 'none',
    'stroke-width': width,
    'stroke-opacity': opacity,
  });
}

export function drawEllipse(
  cx: number,
  cy: number,
  rx: number,
  ry: number,
  fill: Paint,
  opacity = 1,
): Markup {
  return drawPainted('ellipse', 'fill', fill, {
    cx,
    cy,
    rx,
    ry,
    'fill-opacity': opacity,
  });
}

export function drawCircle(
  cx: number,
  cy: number,
  radius: number,
  fill: Paint,
  opacity = 1,
): Markup {
  return drawEllipse(cx, cy, radius, radius, fill, opacity);
}

/** Moves the origin of `content` to (x, y). A negative scale mirrors it horizontally. */
export function drawAt(
  x: number,
  y: number,
  scale: number,
  content: Markup,
  degrees = 0,
): Markup {
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})`;
  return createElement('g', {transform}, content);
}
