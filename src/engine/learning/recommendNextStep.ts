import type {UnitProgress} from '../../types/save';
import {findMaxBy} from '../../utils/numbers';

interface Recommendation {
  kind: 'start' | 'stuck' | 'practise' | 'continue' | 'finished';
  unit: UnitProgress;
}

export function isStuck(unit: UnitProgress): boolean {
  return unit.attempts > 0 && unit.state !== 'completed';
}

export function recommendNextStep(units: UnitProgress[]): Recommendation {
  if (units.every(unit => unit.attempts === 0)) {
    return {kind: 'start', unit: units[0]};
  }
  const stuckUnits = units.filter(isStuck);
  if (stuckUnits.length > 0) {
    return {kind: 'stuck', unit: findMaxBy(stuckUnits, unit => unit.attempts)};
  }
  const oneStarUnits = units.filter(unit => unit.stars === 1);
  if (oneStarUnits.length > 0) {
    return {
      kind: 'practise',
      unit: findMaxBy(oneStarUnits, unit => -unit.bestCorrect),
    };
  }
  const nextUnit = units.find(unit => unit.state === 'available');
  return nextUnit
    ? {kind: 'continue', unit: nextUnit}
    : {kind: 'finished', unit: units[0]};
}
