import type {UnitId} from './unit';

export type SceneId =
  | 'intro'
  | 'finale'
  | `before${UnitId}`
  | `after${UnitId}`
  | `encourage${1 | 2 | 3 | 4 | 5}`;
