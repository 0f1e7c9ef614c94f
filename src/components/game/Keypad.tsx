import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAudio} from '../../hooks/useAudio';
import {useKeypadSize} from '../../hooks/useKeypadSize';
import {useMessages} from '../../hooks/useMessages';
import type {DigitKey, InputKey, OptionalKey} from '../../types/keypad';
import {NOTATION} from '../../utils/notation';
import {IconButton} from '../common/IconButton';
import {ActionButton} from '../common/ActionButton';
import {SpringButton} from '../common/SpringButton';
import {getToneStyle} from '../common/toneStyle';
import {Typography} from '../common/Typography';

const DIGIT_ROWS: DigitKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  optionalKeys?: OptionalKey[];
  /** Must keep its identity between renders, or every key re-renders. */
  onKey(key: InputKey): void;
}

export const Keypad = memo(function KeypadKeys({
  optionalKeys = [],
  onKey,
}: KeypadProps) {
  const {language, translate} = useMessages();
  const {keySize, gap} = useKeypadSize();
  const audio = useAudio();

  function getKeyProps(key: InputKey) {
    return {
      testID: `key-${key}`,
      activation: 'touchStart' as const,
      onPress() {
        onKey(key);
        audio.playEffect('key');
      },
    };
  }

  function renderTextKey(key: InputKey, text: string, label?: string) {
    const shapeStyle = {
      width: keySize,
      height: keySize,
      borderRadius: keySize / 2,
    };
    return (
      <SpringButton
        key={key}
        aria-label={label}
        {...getKeyProps(key)}
        style={[getToneStyle('paper'), shapeStyle]}>
        <Typography size={keySize * 0.5}>{text}</Typography>
      </SpringButton>
    );
  }

  const hasCursorKeys = optionalKeys.includes('previous');
  const carryKey = optionalKeys.find(
    key => key === 'carry' || key === 'borrow',
  );
  const hasSeparator = optionalKeys.includes('separator');
  return (
    <View style={{gap}}>
      <View style={[styles.row, {gap}]}>
        <View style={{gap}}>
          {DIGIT_ROWS.map(digits => (
            <View key={digits[0]} style={[styles.row, {gap}]}>
              {digits.map(digit => renderTextKey(digit, digit))}
            </View>
          ))}
        </View>
        <View style={{gap}}>
          <IconButton
            icon="erase"
            tone="gold"
            size={keySize}
            label={translate('keys.erase')}
            {...getKeyProps('erase')}
            style={styles.stretched}
          />
          {hasSeparator &&
            renderTextKey(
              'separator',
              NOTATION[language].decimalSeparator,
              translate('keys.separator'),
            )}
          {renderTextKey('0', '0')}
        </View>
      </View>
      {optionalKeys.includes('next') && !hasCursorKeys && (
        <ActionButton
          isSmall
          icon="right"
          tone="lilac"
          label={translate('keys.next')}
          {...getKeyProps('next')}
        />
      )}
      {hasCursorKeys && (
        <View style={[styles.row, {gap}]}>
          <IconButton
            icon="left"
            tone="lilac"
            size={keySize}
            label={translate('keys.previous')}
            {...getKeyProps('previous')}
            style={styles.stretched}
          />
          {carryKey && (
            <ActionButton
              isSmall
              tone="lilac"
              label={translate(`keys.${carryKey}`)}
              {...getKeyProps(carryKey)}
              style={[styles.carry, {width: keySize * 2 + gap}]}
            />
          )}
          <IconButton
            icon="right"
            tone="lilac"
            size={keySize}
            label={translate('keys.next')}
            {...getKeyProps('next')}
            style={styles.stretched}
          />
        </View>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  stretched: {flexGrow: 1},
  carry: {paddingHorizontal: 0, borderRadius: 999},
});
