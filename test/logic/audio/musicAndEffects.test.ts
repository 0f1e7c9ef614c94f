import {setUpController} from './setUpController';

jest.useFakeTimers();

describe('music', () => {
  it('loops', async () => {
    const music = await setUpController().startMusic();
    expect(music).toMatchObject({isLooping: true, state: 'playing'});
  });

  it('continues when the next screen asks for the same track', async () => {
    const {backend, controller, startMusic} = setUpController();
    const music = await startMusic();
    controller.playMusic('menu');
    expect(backend.getLastClip('music_')).toBe(music);
  });

  it('replaces the previous track', async () => {
    const {backend, controller, startMusic} = setUpController();
    await startMusic();
    controller.playMusic('forest');
    await backend.getLastClip('music_').finishLoading();
    expect(backend.listPlayingNames()).toEqual(['music_forest']);
  });

  it('drops a track that loads after it was replaced', async () => {
    const {backend, controller} = setUpController();
    controller.playMusic('menu');
    controller.playMusic('forest');
    const replacedClip = backend.getLastClip('music_menu');
    await replacedClip.finishLoading();
    expect(replacedClip).toMatchObject({playCount: 0, state: 'released'});
  });

  it('loads a failed track again on the next request', async () => {
    const {backend, controller} = setUpController();
    controller.playMusic('menu');
    await backend.getLastClip('music_').failLoading();
    controller.playMusic('menu');
    expect(backend.getLastClip('music_').state).toBe('loading');
  });

  it('follows the music volume at once', async () => {
    const {controller, startMusic} = setUpController();
    const music = await startMusic();
    controller.setMusicVolume(50);
    expect(music.gain).toBe(0.25);
  });

  it('pauses at volume 0 and resumes above it', async () => {
    const {controller, startMusic} = setUpController();
    const music = await startMusic();
    controller.setMusicVolume(0);
    expect(music.state).toBe('paused');
    controller.setMusicVolume(10);
    expect(music.state).toBe('playing');
  });

  it('dips under a voice', async () => {
    const {startLine, startMusic} = setUpController();
    const music = await startMusic();
    await startLine();
    jest.advanceTimersByTime(200);
    expect(music.gain).toBe(0.35);
  });

  it('recovers after the voice', async () => {
    const {startLine, startMusic} = setUpController();
    const music = await startMusic();
    const {clip} = await startLine();
    jest.advanceTimersByTime(1000);
    clip.reportEnd(true);
    jest.advanceTimersByTime(1000);
    expect(music.gain).toBe(1);
  });

  it('does not dip under a muted voice', async () => {
    const {controller, startLine, startMusic} = setUpController();
    controller.setVoiceVolume(0);
    const music = await startMusic();
    await startLine();
    jest.advanceTimersByTime(200);
    expect(music.gain).toBe(1);
  });
});

describe('an effect', () => {
  async function setUpKeyEffect() {
    const {backend, controller} = setUpController();
    const clip = backend.getLastClip('effect_key');
    await clip.finishLoading();
    return {clip, controller};
  }

  it('reuses its preloaded player', async () => {
    const {clip, controller} = await setUpKeyEffect();
    controller.playEffect('key');
    controller.playEffect('key');
    expect(clip.playCount).toBe(2);
  });

  it('is silent when the voice is muted', async () => {
    const {clip, controller} = await setUpKeyEffect();
    controller.setVoiceVolume(0);
    controller.playEffect('key');
    expect(clip.playCount).toBe(0);
  });

  it('is skipped, not delayed, while it loads', async () => {
    const {backend, controller} = setUpController();
    controller.playEffect('key');
    await backend.getLastClip('effect_key').finishLoading();
    expect(backend.listPlayingNames()).toEqual([]);
  });
});

describe('the background', () => {
  it('silences voice, music and effects', async () => {
    const {backend, controller, startLine, startMusic} = setUpController();
    await backend.getLastClip('effect_star').finishLoading();
    await startMusic();
    await startLine();
    controller.playEffect('star');
    controller.setSuspended(true);
    controller.playEffect('star');
    expect(backend.listPlayingNames()).toEqual([]);
  });

  it('holds a track that loads meanwhile until the return', async () => {
    const {controller, startMusic} = setUpController();
    controller.setSuspended(true);
    const music = await startMusic();
    expect(music.state).toBe('paused');
    controller.setSuspended(false);
    expect(music.state).toBe('playing');
  });
});
