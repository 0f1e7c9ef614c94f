import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Random} from 'random';
import {GATE_TRIES} from '../../config/limits';
import {COLORS} from '../../config/tokens';
import {editDigits} from '../../engine/digitEntry';
import {generateGateFactors} from '../../engine/gate/generateGateFactors';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useHandedRowStyle} from '../../hooks/useHandedRowStyle';
import {useHardwareKeys} from '../../hooks/useHardwareKeys';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useServices} from '../../hooks/useServices';
import type {InputKey} from '../../types/keypad';
import type {ScreenProps} from '../../types/navigation';
import {formatInteger} from '../../utils/notation';
import {Character} from '../art/cast/Character';
import {ActionButton} from '../common/ActionButton';
import {Typography} from '../common/Typography';
import {AnswerBox} from '../game/AnswerBox';
import {Keypad} from '../game/Keypad';
import {PaperSheet} from '../game/PaperSheet';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';

const MAX_DIGIT_COUNT = 4;

export function GateScreen({navigation}: ScreenProps<'Gate'>) {
  const {createSeed} = useServices();
  const {language, translate} = useMessages();
  const {isPortrait, scaleSize, spacing: gap} = useMetrics();
  const rowStyle = useHandedRowStyle();
  const [random] = useState(() => new Random(createSeed()));
  const [[left, right], setFactors] = useState(() =>
    generateGateFactors(random),
  );
  const [digits, setDigits] = useState('');
  const [triesLeft, setTriesLeft] = useState(GATE_TRIES);
  const [notice, setNotice] = useState<string | null>(null);
  useAnnouncement(notice);

  const handleKey = useCallback((key: InputKey) => {
    setDigits(previous => editDigits(previous, key, MAX_DIGIT_COUNT));
    setNotice(null);
  }, []);

  function submitAnswer() {
    if (digits === '') {
      setNotice(translate('gate.empty'));
    } else if (Number(digits) === left * right) {
      navigation.replace('Adult');
    } else if (triesLeft === 1) {
      navigation.popToTop();
    } else {
      setNotice(translate('gate.wrong', {count: triesLeft - 1}));
      setTriesLeft(triesLeft - 1);
      setFactors(generateGateFactors(random, left * right));
      setDigits('');
    }
  }

  useHardwareKeys({onKey: handleKey, onEnter: submitAnswer});

  const expression = translate('expressions.multiply', {left, right});
  const fontSize = scaleSize(28, 60);
  return (
    <Screen testID="screen-gate" backdropId="menu">
      <ScreenHeader title={translate('picker.adults')} />
      <View style={[styles.body, !isPortrait && rowStyle, {gap}]}>
        <PaperSheet>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.question, {gap: gap * 1.5}]}>
            <Character
              characterId="lumi"
              pose="think"
              height={scaleSize(110, 300)}
            />
            <Typography align="center">{translate('gate.prompt')}</Typography>
            <View style={[styles.equation, {gap}]}>
              <Typography
                testID="question"
                role="heading"
                aria-label={expression}
                size={fontSize}>
                {`${expression} =`}
              </Typography>
              <AnswerBox
                label={translate('gate.answer')}
                text={formatInteger(digits, language)}
                state="active"
                fontSize={fontSize}
                digitCount={MAX_DIGIT_COUNT + 1}
              />
            </View>
            <Typography
              aria-live="polite"
              isBold
              align="center"
              color={COLORS.goldDark}>
              {notice ?? ' '}
            </Typography>
          </ScrollView>
        </PaperSheet>
        <View style={[styles.controls, {gap}]}>
          <Keypad onKey={handleKey} />
          <ActionButton
            testID="check"
            icon="unlock"
            label={translate('gate.enter')}
            onPress={submitAnswer}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  question: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  equation: {flexDirection: 'row', alignItems: 'center'},
  controls: {alignSelf: 'center'},
});
