import type {ChartDraft, ChartQuestion} from './games/chart';
import type {ChoiceDraft, ChoiceQuestion} from './games/choice';
import type {ColumnDraft, ColumnQuestion} from './games/column';
import type {CompareDraft, CompareQuestion} from './games/compare';
import type {KeypadDraft, KeypadQuestion} from './games/keypad';
import type {MatchDraft, MatchQuestion} from './games/match';
import type {MirrorDraft, MirrorQuestion} from './games/mirror';
import type {OrderingDraft, OrderingQuestion} from './games/ordering';
import type {TilingDraft, TilingQuestion} from './games/tiling';
import type {TracingDraft, TracingQuestion} from './games/tracing';

interface Games {
  chart: {question: ChartQuestion; draft: ChartDraft};
  choice: {question: ChoiceQuestion; draft: ChoiceDraft};
  column: {question: ColumnQuestion; draft: ColumnDraft};
  compare: {question: CompareQuestion; draft: CompareDraft};
  keypad: {question: KeypadQuestion; draft: KeypadDraft};
  match: {question: MatchQuestion; draft: MatchDraft};
  mirror: {question: MirrorQuestion; draft: MirrorDraft};
  ordering: {question: OrderingQuestion; draft: OrderingDraft};
  tiling: {question: TilingQuestion; draft: TilingDraft};
  tracing: {question: TracingQuestion; draft: TracingDraft};
}

export type GameType = keyof Games;

export type Question<Type extends GameType = GameType> =
  Games[Type]['question'];

export type Draft<Type extends GameType = GameType> = Games[Type]['draft'];
