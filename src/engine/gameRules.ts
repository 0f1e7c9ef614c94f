import type {Draft, GameType, Question} from '../types/games';
import type {GameRules} from '../types/rules';
import {chartRules} from './chart/chartRules';
import {choiceRules} from './choice/choiceRules';
import {columnRules} from './column/columnRules';
import {compareRules} from './compare/compareRules';
import {keypadRules} from './keypad/keypadRules';
import {matchRules} from './match/matchRules';
import {mirrorRules} from './mirror/mirrorRules';
import {orderingRules} from './ordering/orderingRules';
import {tilingRules} from './tiling/tilingRules';
import {tracingRules} from './tracing/tracingRules';

const RULES: {[Type in GameType]: GameRules<Question<Type>, Draft<Type>>} = {
  chart: chartRules,
  choice: choiceRules,
  column: columnRules,
  compare: compareRules,
  keypad: keypadRules,
  match: matchRules,
  mirror: mirrorRules,
  ordering: orderingRules,
  tiling: tilingRules,
  tracing: tracingRules,
};

export function getRules<Type extends GameType>(
  gameType: Type,
): GameRules<Question<Type>, Draft<Type>> {
  return RULES[gameType];
}
