import {composeMessages} from './composeMessages';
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

export const englishMessages = composeMessages(files);
