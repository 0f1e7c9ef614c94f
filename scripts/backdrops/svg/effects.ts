import {parseColor} from './colors';
import {
  createDefinition,
  createElement,
  drawAt,
  drawEllipse,
  drawPath,
  type Definition,
  type Markup,
  type Paint,
} from './elements';
import {createRadialGradient} from './gradients';

const BOUNDING_BOX = {x: 0, y: 0, width: 1, height: 1};
const PADDED_BOUNDING_BOX = {x: -0.2, y: -0.2, width: 1.4, height: 1.4};

function applyDefinition(
  property: string,
  definition: Definition,
  content: Markup,
): Markup {
  return [
    definition.markup,
    createElement('g', {[property]: definition.url}, content),
  ];
}

export function applyClip(d: string, content: Markup): Markup {
  const clipPath = createDefinition('clipPath', {}, createElement('path', {d}));
  return applyDefinition('clip-path', clipPath, content);
}

export function applyMask(mask: Markup, content: Markup): Markup {
  return applyDefinition('mask', createDefinition('mask', {}, mask), content);
}

export function applyBlur(stdDeviation: number, content: Markup): Markup {
  const blur = createElement('feGaussianBlur', {stdDeviation});
  return applyDefinition(
    'filter',
    createDefinition('filter', PADDED_BOUNDING_BOX, blur),
    content,
  );
}

/** Aerial perspective: moves every colour of `content` towards `color` by `ratio`. */
export function applyHaze(
  color: string,
  ratio: number,
  content: Markup,
): Markup {
  const [red, green, blue] = parseColor(color).map(
    channel => (channel / 255) * ratio,
  );
  const gain = 1 - ratio;
  const matrix = createElement('feColorMatrix', {
    values: `${gain} 0 0 0 ${red} 0 ${gain} 0 0 ${green} 0 0 ${gain} 0 ${blue} 0 0 0 1 0`,
  });
  return applyDefinition(
    'filter',
    createDefinition('filter', {}, matrix),
    content,
  );
}

interface Noise {
  seed: number;
  /** Horizontal and vertical, in cycles per unit. */
  frequency: [number, number];
  /** The noise value, 0 to 1, below which nothing shows. */
  threshold: number;
  /** About 2 gives wisps, and 50 or more gives hard edges. */
  contrast: number;
}

/** Multiplies the opacity of `content` by fractal noise. */
export function applyNoise(
  {seed, frequency, threshold, contrast}: Noise,
  content: Markup,
): Markup {
  const filter = createDefinition('filter', BOUNDING_BOX, [
    createElement('feTurbulence', {
      type: 'fractalNoise',
      baseFrequency: frequency.join(' '),
      numOctaves: 4,
      seed,
    }),
    createElement('feColorMatrix', {
      values: `0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 ${contrast} 0 0 0 ${-contrast * threshold}`,
    }),
    createElement('feComposite', {in: 'SourceGraphic', operator: 'in'}),
  ]);
  return applyDefinition('filter', filter, content);
}

/** Paints the light colours of `content` white and makes the dark ones transparent. */
export function applySilhouette(content: Markup): Markup {
  const filter = createDefinition('filter', {}, [
    createElement('feColorMatrix', {
      values: '0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0.8 1.6 0 0 -0.4',
    }),
    createElement('feComposite', {in2: 'SourceAlpha', operator: 'in'}),
  ]);
  return applyDefinition('filter', filter, content);
}

export function drawGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity: number,
  radiusY = radius,
): Markup {
  const falloff = createRadialGradient([
    color,
    `${color}A8`,
    `${color}4C`,
    `${color}14`,
    `${color}00`,
  ]);
  return drawEllipse(x, y, radius, radiusY, falloff, opacity);
}

/** Fills `d`, leaving an edge of `rim` on the side opposite to the offset. */
export function drawRimLit(
  d: string,
  fill: Paint,
  rim: Paint,
  offsetX = 0,
  offsetY = 4,
): Markup {
  return applyClip(d, [
    drawPath(d, rim),
    drawAt(offsetX, offsetY, 1, drawPath(d, fill)),
  ]);
}
