import {useDeferredValue, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import type {BoardProps} from '../../types/board';
import type {Draft, GameType, Question} from '../../types/games';
import {ChartBoard} from './boards/chart/ChartBoard';
import {ChoiceBoard} from './boards/choice/ChoiceBoard';
import {ColumnBoard} from './boards/column/ColumnBoard';
import {CompareBoard} from './boards/compare/CompareBoard';
import {KeypadBoard} from './boards/keypad/KeypadBoard';
import {MatchBoard} from './boards/match/MatchBoard';
import {MirrorBoard} from './boards/mirror/MirrorBoard';
import {OrderingBoard} from './boards/ordering/OrderingBoard';
import {TilingBoard} from './boards/tiling/TilingBoard';
import {TracingBoard} from './boards/tracing/TracingBoard';

type BoardComponent<Type extends GameType> = ComponentType<
  BoardProps<Question<Type>, Draft<Type>>
>;

const BOARDS: {[Type in GameType]: BoardComponent<Type>} = {
  chart: ChartBoard,
  choice: ChoiceBoard,
  column: ColumnBoard,
  compare: CompareBoard,
  keypad: KeypadBoard,
  match: MatchBoard,
  mirror: MirrorBoard,
  ordering: OrderingBoard,
  tiling: TilingBoard,
  tracing: TracingBoard,
};

function getBoard<Type extends GameType>(gameType: Type): BoardComponent<Type> {
  return BOARDS[gameType];
}

type BoardViewProps = Omit<BoardProps<Question, Draft>, 'width' | 'height'>;

/** Fills its parent with the question's board. Each question gets a new board instance. */
export function BoardView(props: BoardViewProps) {
  const [size, measureProps] = useMeasuredSize();
  const Board = getBoard(props.question.gameType);
  // A board that opens on a worked answer takes no input, so its screen paints first.
  const isMounted = useDeferredValue(true, props.explanationIndex === null);
  return (
    <View
      testID={`board-${props.question.gameType}`}
      style={styles.area}
      {...measureProps}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        {size && isMounted && (
          <Board key={props.question.key} {...props} {...size} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
});
