import {ScrollView, StyleSheet} from 'react-native';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useMessages} from '../../hooks/useMessages';
import {useSpokenLine} from '../../hooks/useSpokenLine';
import {updateSettings} from '../../store/saveSlice';
import {selectSettings} from '../../store/selectors';
import type {Settings} from '../../types/save';
import {Card} from '../common/Card';
import {LanguageControl} from '../common/LanguageControl';
import {SegmentedControl} from '../common/SegmentedControl';
import {Typography} from '../common/Typography';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {Columns} from './Columns';
import {Section} from './Section';
import {SettingRow} from './settings/SettingRow';
import {SubtractionMethodPicker} from './settings/SubtractionMethodPicker';
import {ToggleRow} from './settings/ToggleRow';
import {VolumeRow} from './settings/VolumeRow';

const VOICE_SAMPLE_KEY = 'coach.cheer.5';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const {translate} = useMessages();
  const voiceSample = useSpokenLine(VOICE_SAMPLE_KEY, {
    isAutoplayEnabled: false,
  });
  const changeSettings = (changes: Partial<Settings>) =>
    dispatch(updateSettings(changes));

  return (
    <Screen testID="screen-settings" backdropId="menu">
      <ScreenHeader title={translate('settings.title')} />
      <ScrollView>
        <Columns>
          <Card style={styles.card}>
            <Section title={translate('settings.sound')}>
              <VolumeRow
                testID="music-volume"
                label={translate('settings.musicVolume')}
                volume={settings.musicVolume}
                onChange={musicVolume => changeSettings({musicVolume})}
              />
              <VolumeRow
                testID="voice-volume"
                label={translate('settings.voiceVolume')}
                volume={settings.voiceVolume}
                onChange={voiceVolume => changeSettings({voiceVolume})}
                onRelease={voiceSample.replayLine}
              />
              <Typography variant="caption">
                {translate(
                  voiceSample.isSpeaking
                    ? VOICE_SAMPLE_KEY
                    : 'settings.voiceNote',
                )}
              </Typography>
            </Section>
            <Section title={translate('settings.access')}>
              <ToggleRow
                testID="subtitles"
                label={translate('settings.subtitles')}
                isOn={settings.subtitles}
                onChange={subtitles => changeSettings({subtitles})}
              />
              <ToggleRow
                testID="reduce-motion"
                label={translate('settings.reduceMotion')}
                isOn={settings.reduceMotion}
                onChange={reduceMotion => changeSettings({reduceMotion})}
              />
              <SettingRow label={translate('settings.keypadHand')}>
                <SegmentedControl
                  label={translate('settings.keypadHand')}
                  testIDPrefix="hand"
                  options={[
                    {value: 'left', label: translate('settings.left')},
                    {value: 'right', label: translate('settings.right')},
                  ]}
                  selectedValue={settings.keypadHand}
                  onSelect={keypadHand => changeSettings({keypadHand})}
                />
              </SettingRow>
              <SettingRow label={translate('settings.language')}>
                <LanguageControl />
              </SettingRow>
            </Section>
          </Card>
          <Card style={styles.card}>
            <Section
              title={translate('settings.subtraction')}
              description={translate('settings.subtractionNote')}>
              <SubtractionMethodPicker
                selectedMethod={settings.subtractionMethod}
                onSelect={subtractionMethod =>
                  changeSettings({subtractionMethod})
                }
              />
            </Section>
          </Card>
        </Columns>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});
