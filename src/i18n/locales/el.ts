import adult from './el/adult.json';
import avatars from './el/avatars.json';
import chart from './el/chart.json';
import choice from './el/choice.json';
import column from './el/column.json';
import compare from './el/compare.json';
import keypad from './el/keypad.json';
import logbook from './el/logbook.json';
import map from './el/map.json';
import match from './el/match.json';
import mirror from './el/mirror.json';
import notebook from './el/notebook.json';
import obstacles from './el/obstacles.json';
import ordering from './el/ordering.json';
import scene from './el/scene.json';
import shell from './el/shell.json';
import story from './el/story.json';
import tiling from './el/tiling.json';
import tracing from './el/tracing.json';

export const greekMessages = {
  ...shell,
  ...adult,
  avatars,
  logbook,
  map,
  obstacles,
  scene,
  story,
  chart: chart.text,
  choice: choice.text,
  column: column.text,
  compare: compare.text,
  keypad: keypad.text,
  match: match.text,
  mirror: mirror.text,
  notebook: notebook.text,
  ordering: ordering.text,
  tiling: tiling.text,
  tracing: tracing.text,
  lessons: {
    ...chart.lessons,
    ...choice.lessons,
    ...column.lessons,
    ...compare.lessons,
    ...keypad.lessons,
    ...match.lessons,
    ...mirror.lessons,
    ...ordering.lessons,
    ...tiling.lessons,
    ...tracing.lessons,
  },
  hints: {
    chart: chart.hints,
    choice: choice.hints,
    column: column.hints,
    compare: compare.hints,
    keypad: keypad.hints,
    match: match.hints,
    mirror: mirror.hints,
    notebook: notebook.hints,
    ordering: ordering.hints,
    tiling: tiling.hints,
    tracing: tracing.hints,
  },
  mistakes: {
    ...chart.mistakes,
    ...choice.mistakes,
    ...column.mistakes,
    ...compare.mistakes,
    ...keypad.mistakes,
    ...match.mistakes,
    ...mirror.mistakes,
    ...ordering.mistakes,
    ...tiling.mistakes,
    ...tracing.mistakes,
  },
};
