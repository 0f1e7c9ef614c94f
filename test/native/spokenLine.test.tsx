import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {AppState, Text, type AppStateStatus} from 'react-native';
import {Provider as StoreProvider} from 'react-redux';
import {AudioProvider} from '../../src/components/layout/AudioProvider';
import {MessagesContext} from '../../src/hooks/useMessages';
import {ServicesContext} from '../../src/hooks/useServices';
import {useSpokenLine} from '../../src/hooks/useSpokenLine';
import {createTranslator} from '../../src/i18n/createTranslator';
import {saveSlice, updateSettings} from '../../src/store/saveSlice';
import type {VoiceKey} from '../../src/types/message';
import type {Settings} from '../../src/types/save';
import {createManualAudio} from '../fakes/manualAudio';
import {createTestServices} from '../fakes/testServices';

jest.useFakeTimers();

const MESSAGES = {language: 'el', translate: createTranslator('el')} as const;

interface SpeakerProps {
  voiceKey?: VoiceKey;
  isAutoplayEnabled?: boolean;
  onEnd?(): void;
}

function Speaker({voiceKey = 'coach.cheer.1', ...options}: SpeakerProps) {
  const {isSubtitleVisible, replayLine} = useSpokenLine(voiceKey, options);
  return (
    <Text testID="speaker" onPress={replayLine}>
      {isSubtitleVisible && 'subtitle'}
    </Text>
  );
}

function renderWithAudio(element: ReactElement) {
  const audio = createManualAudio();
  const services = createTestServices({audio});
  const store = configureStore({reducer: {save: saveSlice.reducer}});
  store.dispatch(updateSettings({subtitles: false}));

  function Providers({children}: {children: ReactNode}) {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <MessagesContext value={MESSAGES}>
            <AudioProvider>{children}</AudioProvider>
          </MessagesContext>
        </StoreProvider>
      </ServicesContext>
    );
  }

  render(element, {wrapper: Providers});
  return {
    audio,
    finishLoading: () => act(() => audio.getLastClip('el_').finishLoading()),
    changeSettings: (settings: Partial<Settings>) =>
      act(() => {
        store.dispatch(updateSettings(settings));
      }),
  };
}

function changeAppState(appState: AppStateStatus) {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState),
  );
}

describe('with subtitles off, the subtitle', () => {
  it('is hidden while the clip plays', async () => {
    await renderWithAudio(<Speaker />).finishLoading();
    expect(screen.queryByText('subtitle')).toBeNull();
  });

  it('shows when the voice is muted', () => {
    renderWithAudio(<Speaker />).changeSettings({voiceVolume: 0});
    expect(screen.getByText('subtitle')).toBeOnTheScreen();
  });

  it('shows when the clip fails', async () => {
    const {audio} = renderWithAudio(<Speaker />);
    await act(() => audio.getLastClip('el_').failLoading());
    expect(screen.getByText('subtitle')).toBeOnTheScreen();
  });
});

describe('a spoken line', () => {
  it('calls onEnd when its clip ends', async () => {
    const onEnd = jest.fn();
    const {audio, finishLoading} = renderWithAudio(<Speaker onEnd={onEnd} />);
    await finishLoading();
    act(() => audio.getLastClip('el_').reportEnd(true));
    act(() => jest.advanceTimersByTime(500));
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('does not call onEnd when its key changes', () => {
    const onEnd = jest.fn();
    renderWithAudio(<Speaker onEnd={onEnd} />);
    screen.rerender(<Speaker voiceKey="coach.cheer.2" onEnd={onEnd} />);
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('waits for replayLine without autoplay', () => {
    const {audio} = renderWithAudio(<Speaker isAutoplayEnabled={false} />);
    expect(() => audio.getLastClip('el_')).toThrow();
    fireEvent.press(screen.getByTestId('speaker'));
    expect(audio.getLastClip('el_').name).toBe('el_coach_cheer_1');
  });

  it('stops on unmount', async () => {
    const {audio, finishLoading} = renderWithAudio(<Speaker />);
    await finishLoading();
    screen.rerender(<Text />);
    expect(audio.listPlayingNames()).toEqual([]);
  });

  it('continues when another speaker unmounts', async () => {
    const createSpeakers = (hasFirstSpeaker: boolean) => (
      <>
        {hasFirstSpeaker && <Speaker />}
        <Speaker voiceKey="coach.cheer.2" />
      </>
    );
    const {audio, finishLoading} = renderWithAudio(createSpeakers(true));
    await finishLoading();
    screen.rerender(createSpeakers(false));
    expect(audio.listPlayingNames()).toEqual(['el_coach_cheer_2']);
  });

  it('stops when another screen covers its own', async () => {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef<{Second: undefined}>();
    const {audio, finishLoading} = renderWithAudio(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="First">{() => <Speaker />}</Stack.Screen>
          <Stack.Screen name="Second">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await finishLoading();
    act(() => navigation.navigate('Second'));
    expect(audio.getLastClip('el_')).toMatchObject({
      playCount: 1,
      state: 'released',
    });
  });

  it('follows the voice volume in the store', async () => {
    const {audio, changeSettings, finishLoading} = renderWithAudio(<Speaker />);
    await finishLoading();
    changeSettings({voiceVolume: 50});
    expect(audio.getLastClip('el_').gain).toBe(0.25);
  });

  it.each<[AppStateStatus, string]>([
    ['background', 'released'],
    ['inactive', 'playing'],
  ])('when the app is %s, is %s', async (appState, expectedState) => {
    const {audio, finishLoading} = renderWithAudio(<Speaker />);
    await finishLoading();
    changeAppState(appState);
    expect(audio.getLastClip('el_').state).toBe(expectedState);
  });
});
