import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS} from '../../config/tokens';
import type {NotebookAction} from '../../engine/notebook/reduceNotebook';
import {useAudio} from '../../hooks/useAudio';
import {useMessages} from '../../hooks/useMessages';
import {getOperatorSign} from '../../utils/calculation';
import {SpringButton} from '../common/SpringButton';
import {getToneStyle} from '../common/toneStyle';
import {Typography} from '../common/Typography';

const TILES = [
  {operator: 'add', tint: COLORS.greenTint, shade: COLORS.tealDark},
  {operator: 'subtract', tint: COLORS.pinkTint, shade: COLORS.pinkDark},
  {operator: 'multiply', tint: COLORS.goldTint, shade: COLORS.goldDark},
  {operator: 'divide', tint: COLORS.blueTint, shade: COLORS.blueDark},
] as const;

interface OperatorPickerProps {
  selectedOperator: (typeof TILES)[number]['operator'] | null;
  width: number;
  height: number;
  dispatch(action: NotebookAction): void;
}

export const OperatorPicker = memo(function OperatorTiles({
  selectedOperator,
  width,
  height,
  dispatch,
}: OperatorPickerProps) {
  const {language, translate} = useMessages();
  const audio = useAudio();
  const tileSize = Math.min(height, width * 0.21);
  const shapeStyle = {
    width: tileSize,
    height: tileSize,
    borderRadius: tileSize * 0.26,
  };
  return (
    <View
      role="radiogroup"
      aria-label={translate('notebook.operator')}
      style={[styles.row, {gap: tileSize * 0.12}]}>
      {TILES.map(({operator, tint, shade}) => {
        const isSelected = operator === selectedOperator;
        const color = isSelected ? COLORS.white : shade;
        const label = translate(`notebook.operators.${operator}`);
        return (
          <SpringButton
            key={operator}
            activation="everyTap"
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            testID={`operator-${operator}`}
            onPress={() => {
              dispatch({type: 'selectOperator', operator});
              audio.playEffect('snap');
            }}
            style={[
              styles.tile,
              shapeStyle,
              isSelected
                ? getToneStyle('primary')
                : {backgroundColor: tint, borderColor: shade},
            ]}>
            <Typography
              size={tileSize * 0.5}
              color={color}
              style={{lineHeight: tileSize * 0.54}}>
              {getOperatorSign(operator, language)}
            </Typography>
            <Typography size={Math.max(11, tileSize * 0.17)} color={color}>
              {label}
            </Typography>
          </SpringButton>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tile: {borderWidth: BORDER_WIDTH},
});
