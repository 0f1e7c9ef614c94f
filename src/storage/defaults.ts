import {UNITS} from '../config/units';
import type {ProfileRecords, Settings, UnitProgress} from '../types/save';
import type {UnitId} from '../types/unit';

export const DEFAULT_SETTINGS: Settings = {
  musicVolume: 50,
  voiceVolume: 100,
  subtitles: true,
  reduceMotion: false,
  keypadHand: 'right',
  language: null,
  subtractionMethod: 'equalAdditions',
};

export function createUnitProgress(unitId: UnitId): UnitProgress {
  return {
    unitId,
    state: unitId === 1 ? 'available' : 'locked',
    bestCorrect: 0,
    stars: 0,
    attempts: 0,
    abandonedCount: 0,
    lastPlayedAt: null,
  };
}

export const EMPTY_RECORDS: ProfileRecords = {
  attempts: {attempts: []},
  progress: {
    appliedSequence: 0,
    units: UNITS.map(unit => createUnitProgress(unit.id)),
  },
  learning: {
    appliedSequence: 0,
    units: [],
    facts: [],
    days: [],
    total: {questionCount: 0, firstTryCount: 0},
  },
};
