import type {GameType} from './games';
import type {GeneratorKey} from './generator';

// prettier-ignore
export type UnitId =
  | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12
  | 13 | 14 | 15 | 16 | 17 | 18 | 19 | 20 | 21 | 22 | 23;

export type RegionId = 'valley' | 'forest' | 'city' | 'islands' | 'mountain';

export type Grade = 3 | 4;

export interface Unit {
  id: UnitId;
  grade: Grade;
  regionId: RegionId;
  gameType: GameType;
  generatorKey: GeneratorKey;
}
