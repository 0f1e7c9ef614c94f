import {getUnit} from '../config/units';
import type {GeneratorKey, UnitGenerator} from '../types/generator';
import type {UnitId} from '../types/unit';
import {chartGenerators} from './chart/chartGenerators';
import {choiceGenerators} from './choice/choiceGenerators';
import {columnGenerators} from './column/columnGenerators';
import {compareGenerators} from './compare/compareGenerators';
import {keypadGenerators} from './keypad/keypadGenerators';
import {matchGenerators} from './match/matchGenerators';
import {mirrorGenerators} from './mirror/mirrorGenerators';
import {orderingGenerators} from './ordering/orderingGenerators';
import {tilingGenerators} from './tiling/tilingGenerators';
import {tracingGenerators} from './tracing/tracingGenerators';

const GENERATORS: Record<GeneratorKey, UnitGenerator> = {
  ...chartGenerators,
  ...choiceGenerators,
  ...columnGenerators,
  ...compareGenerators,
  ...keypadGenerators,
  ...matchGenerators,
  ...mirrorGenerators,
  ...orderingGenerators,
  ...tilingGenerators,
  ...tracingGenerators,
};

export function getGenerator(unitId: UnitId): UnitGenerator {
  return GENERATORS[getUnit(unitId).generatorKey];
}
