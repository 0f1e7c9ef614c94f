import type {QuestionBase} from '../question';

export type ChartKind = 'bars' | 'pictogram';

export type ChartTopic = 'fish' | 'kites' | 'sky' | 'days' | 'flowers';

export type ChartSymbolId =
  'fish' | 'bird' | 'cloud' | 'balloon' | 'kite' | 'flower';

export type CategoryIndex = 0 | 1 | 2 | 3;

export type ChartTask =
  | {kind: 'read'; index: CategoryIndex}
  | {
      kind: 'difference';
      largerIndex: CategoryIndex;
      smallerIndex: CategoryIndex;
    }
  | {kind: 'total' | 'most'};

export interface ChartQuestion extends QuestionBase {
  gameType: 'chart';
  chartKind: ChartKind;
  topic: ChartTopic;
  /** One count for each of the topic's first three or four categories. */
  counts: number[];
  /** The value of one symbol, or of the gap between two grid lines. */
  scale: number;
  task: ChartTask;
}

export interface ChartDraft {
  digits: string;
}

export type ChartStep =
  | {kind: 'scale' | 'total' | 'difference'}
  | {kind: 'most' | 'read'; index: CategoryIndex};
