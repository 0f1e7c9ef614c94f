export type Hue =
  'pink' | 'orange' | 'yellow' | 'green' | 'blue' | 'violet' | 'brown';
