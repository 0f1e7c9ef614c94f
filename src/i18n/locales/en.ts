import type {Messages} from '../../types/message';
import adult from './en/adult.json';
import avatars from './en/avatars.json';
import chart from './en/chart.json';
import choice from './en/choice.json';
import column from './en/column.json';
import compare from './en/compare.json';
import keypad from './en/keypad.json';
import logbook from './en/logbook.json';
import map from './en/map.json';
import match from './en/match.json';
import mirror from './en/mirror.json';
import notebook from './en/notebook.json';
import obstacles from './en/obstacles.json';
import ordering from './en/ordering.json';
import scene from './en/scene.json';
import shell from './en/shell.json';
import story from './en/story.json';
import tiling from './en/tiling.json';
import tracing from './en/tracing.json';

export const englishMessages: Messages = {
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
