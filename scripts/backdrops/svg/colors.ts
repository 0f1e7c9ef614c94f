/** Returns the red, green and blue channels, 0 to 255, of a #RRGGBB colour. */
export function parseColor(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = parseColor(to);
  const digits = parseColor(from).map((channel, index) =>
    Math.round(channel + (toChannels[index] - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFBEF', ratio);
}

/** Shadows tend to indigo, because black would turn them grey. */
export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#150E44', ratio);
}
