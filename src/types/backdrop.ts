import type {RegionId} from './unit';

/** "menu" is behind the picker and the adult screens; "space" is the flight in the intro. */
export type BackdropId = 'menu' | 'space' | RegionId;

export type BackdropLayer = 'sky' | 'land' | 'foreground';
