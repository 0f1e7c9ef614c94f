import type {Attempt, Progress, UnitProgress} from '../../types/save';
import {countStars} from '../round/scoring';

function updatePlayedUnit(unit: UnitProgress, attempt: Attempt): UnitProgress {
  if (attempt.status !== 'finished') {
    return {...unit, abandonedCount: unit.abandonedCount + 1};
  }
  const bestCorrect = Math.max(unit.bestCorrect, attempt.correct);
  const stars = countStars(bestCorrect);
  return {
    ...unit,
    state: stars > 0 ? 'completed' : 'available',
    bestCorrect,
    stars,
    attempts: unit.attempts + 1,
    lastPlayedAt: attempt.finishedAt,
  };
}

export function openUnit(unit: UnitProgress): UnitProgress {
  return unit.state === 'locked' ? {...unit, state: 'available'} : unit;
}

/** Opens the first unit and every unit that follows a completed one. */
export function openEarnedUnits(units: UnitProgress[]): UnitProgress[] {
  return units.map((unit, index) =>
    index === 0 || units[index - 1].state === 'completed'
      ? openUnit(unit)
      : unit,
  );
}

/** Adds an ended attempt to `progress`. An attempt that is already included has no effect. */
export function applyAttempt(progress: Progress, attempt: Attempt): Progress {
  if (attempt.sequence <= progress.appliedSequence) {
    return progress;
  }
  const units = progress.units.map(unit =>
    attempt.mode === 'unit' && unit.unitId === attempt.unitId
      ? updatePlayedUnit(unit, attempt)
      : unit,
  );
  return {appliedSequence: attempt.sequence, units: openEarnedUnits(units)};
}
