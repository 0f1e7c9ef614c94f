import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import type {NotebookAction} from '../../engine/notebook/reduceNotebook';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useMessages} from '../../hooks/useMessages';
import type {Size} from '../../types/geometry';
import type {CalculationEntry, OperandSide} from '../../types/notebook';
import {formatEntry} from '../../utils/notation';
import {Typography} from '../common/Typography';
import {AnswerBox} from '../game/AnswerBox';
import {OperatorPicker} from './OperatorPicker';

const BOX_DIGIT_COUNT = 10;

interface EntryFormProps {
  entry: CalculationEntry;
  dispatch(action: NotebookAction): void;
}

export function EntryForm({entry, dispatch}: EntryFormProps) {
  const {language, translate} = useMessages();
  const [size, measureProps] = useMeasuredSize();

  function renderOperand(side: OperandSide, {width, height}: Size) {
    const label = translate(`notebook.operands.${side}`);
    const fontSize = Math.min(height * 0.155, width * 0.105);
    return (
      <View>
        <AnswerBox
          testID={`box-${side}`}
          label={label}
          text={formatEntry(entry[side], language)}
          state={side === entry.activeSide ? 'active' : 'idle'}
          fontSize={fontSize}
          digitCount={BOX_DIGIT_COUNT}
          onPress={() => dispatch({type: 'selectSide', side})}
        />
        {entry[side] === '' && (
          <View
            aria-hidden
            style={[StyleSheet.absoluteFill, styles.placeholder]}>
            <Typography
              size={fontSize / 2}
              isBold={false}
              color={COLORS.inkMuted}>
              {label}
            </Typography>
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <Typography variant="heading" role="heading" align="center">
        {translate('notebook.prompt')}
      </Typography>
      <View style={styles.area} {...measureProps}>
        {size && (
          <View style={[StyleSheet.absoluteFill, styles.form]}>
            {renderOperand('left', size)}
            <OperatorPicker
              selectedOperator={entry.operator}
              width={size.width}
              height={size.height * 0.32}
              dispatch={dispatch}
            />
            {renderOperand('right', size)}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  form: {alignItems: 'center', justifyContent: 'space-evenly'},
});
