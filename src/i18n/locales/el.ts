import {composeMessages} from './composeMessages';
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

const files = {
  adult,
  avatars,
  chart,
  choice,
  column,
  compare,
  keypad,
  logbook,
  map,
  match,
  mirror,
  notebook,
  obstacles,
  ordering,
  scene,
  shell,
  story,
  tiling,
  tracing,
};

export type LocaleFiles = typeof files;

export const greekMessages = composeMessages(files);
