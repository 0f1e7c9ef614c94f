import fc from 'fast-check';
import {
  CLIP_DURATION_MS,
  READING_TIME_MS,
  setUpController,
} from './setUpController';

jest.useFakeTimers();

describe('a line', () => {
  it('ends as finished and releases its player', async () => {
    const {clip, onEnd} = await setUpController().startLine();
    clip.reportEnd(true);
    jest.advanceTimersByTime(350);
    expect(onEnd.mock.calls).toEqual([['finished']]);
    expect(clip.state).toBe('released');
  });

  it('ends once when its player reports twice', async () => {
    const {clip, onEnd} = await setUpController().startLine();
    clip.reportEnd(true);
    clip.reportEnd(false);
    jest.runAllTimers();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('stops the line before it', async () => {
    const {backend, startLine} = setUpController();
    const first = await startLine('el_first');
    await startLine('el_second');
    expect(first.onEnd.mock.calls).toEqual([['stopped']]);
    expect(backend.listPlayingNames()).toEqual(['el_second']);
  });

  it('cannot stop the line after it', async () => {
    const {backend, startLine} = setUpController();
    const first = await startLine('el_first');
    await startLine('el_second');
    first.stopLine();
    expect(backend.listPlayingNames()).toEqual(['el_second']);
  });

  it('is dropped unheard when it loads after being stopped', async () => {
    const {backend, requestLine} = setUpController();
    requestLine().stopLine();
    const clip = backend.getLastClip('el_');
    await clip.finishLoading();
    expect(clip).toMatchObject({playCount: 0, state: 'released'});
  });

  it('ends two seconds after its known length without an end event', async () => {
    const {onEnd} = await setUpController().startLine();
    jest.advanceTimersByTime(CLIP_DURATION_MS + 1999);
    expect(onEnd).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('follows the voice volume while it plays', async () => {
    const {controller, startLine} = setUpController();
    const {clip} = await startLine();
    controller.setVoiceVolume(50);
    expect(clip.gain).toBe(0.25);
  });

  it('lasts its reading time when the voice is muted', async () => {
    const {controller, startLine} = setUpController();
    controller.setVoiceVolume(0);
    const {clip, onEnd} = await startLine();
    jest.advanceTimersByTime(CLIP_DURATION_MS);
    clip.reportEnd(true);
    jest.advanceTimersByTime(READING_TIME_MS - CLIP_DURATION_MS - 1);
    expect(onEnd).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(onEnd.mock.calls).toEqual([['finished']]);
  });
});

describe('a failing clip', () => {
  type Harness = ReturnType<typeof setUpController>;

  const FAILURES = {
    'is missing': async ({requestLine}: Harness) => requestLine(null),
    'does not load': async ({backend, requestLine}: Harness) => {
      const line = requestLine();
      await backend.getLastClip('el_').failLoading();
      return line;
    },
    'never finishes loading': async ({requestLine}: Harness) => {
      const line = requestLine();
      jest.advanceTimersByTime(3000);
      return line;
    },
    'reports a playback error': async ({startLine}: Harness) => {
      const line = await startLine();
      line.clip.reportEnd(false);
      return line;
    },
  };

  it.each(Object.entries(FAILURES))(
    'leaves time to read when it %s',
    async (_description, failLine) => {
      const {onClipFailure, onEnd} = await failLine(setUpController());
      expect(onClipFailure).toHaveBeenCalledTimes(1);
      jest.advanceTimersByTime(READING_TIME_MS - 1);
      expect(onEnd).not.toHaveBeenCalled();
      jest.advanceTimersByTime(1);
      expect(onEnd.mock.calls).toEqual([['failed']]);
    },
  );

  it('is not requested when it is missing', () => {
    const {backend, requestLine} = setUpController();
    const clipCount = backend.clips.length;
    requestLine(null);
    expect(backend.clips).toHaveLength(clipCount);
  });

  it('stays unheard when it loads after the load timeout', async () => {
    const {backend, requestLine} = setUpController();
    requestLine();
    jest.advanceTimersByTime(3000);
    const clip = backend.getLastClip('el_');
    await clip.finishLoading();
    expect(clip).toMatchObject({playCount: 0, state: 'released'});
  });
});

describe('a line in the background', () => {
  it('does not end', async () => {
    const {controller, startLine} = setUpController();
    const {onEnd} = await startLine();
    controller.setSuspended(true);
    jest.runAllTimers();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('starts again on return', async () => {
    const {backend, controller, startLine} = setUpController();
    await startLine();
    controller.setSuspended(true);
    controller.setSuspended(false);
    await backend.getLastClip('el_').finishLoading();
    expect(backend.listPlayingNames()).toEqual(['el_line']);
  });

  it('is not loaded before the return', () => {
    const {backend, controller, requestLine} = setUpController();
    controller.setSuspended(true);
    requestLine();
    expect(backend.clips.map(clip => clip.name)).not.toContain('el_line');
  });
});

describe('200 lines with unreliable players', () => {
  const EVENTS = [
    'load',
    'failLoad',
    'end',
    'failPlayback',
    'stop',
    'wait',
    'changeTrack',
    'suspend',
    'resume',
  ] as const;
  const eventsByLine = fc.array(
    fc.array(fc.constantFrom(...EVENTS), {maxLength: 5}),
    {minLength: 200, maxLength: 200},
  );

  async function simulateLines(lineEvents: (typeof EVENTS)[number][][]) {
    const {backend, controller, requestLine} = setUpController();
    const findClip = (state: string) =>
      backend.clips.findLast(clip => clip.state === state);
    const lines = [];
    let maxVoiceCount = 0;
    for (const [index, events] of lineEvents.entries()) {
      const line = requestLine(`el_${index}`);
      lines.push(line);
      const handlers = {
        load: () => findClip('loading')?.finishLoading(),
        failLoad: () => findClip('loading')?.failLoading(),
        end: () => findClip('playing')?.reportEnd(true),
        failPlayback: () => findClip('playing')?.reportEnd(false),
        stop: line.stopLine,
        wait: () => jest.advanceTimersByTime(2500),
        changeTrack: () => controller.playMusic(index % 2 ? 'menu' : 'city'),
        suspend: () => controller.setSuspended(true),
        resume: () => controller.setSuspended(false),
      };
      for (const event of events) {
        await handlers[event]();
        const voiceNames = backend
          .listPlayingNames()
          .filter(name => name.startsWith('el_'));
        maxVoiceCount = Math.max(maxVoiceCount, voiceNames.length);
      }
    }
    controller.setSuspended(false);
    while (findClip('loading')) {
      await findClip('loading')?.finishLoading();
    }
    jest.runAllTimers();
    return {clips: backend.clips, lines, maxVoiceCount};
  }

  function assertSimulation(
    assertResult: (result: Awaited<ReturnType<typeof simulateLines>>) => void,
  ) {
    return fc.assert(
      fc.asyncProperty(eventsByLine, async lineEvents =>
        assertResult(await simulateLines(lineEvents)),
      ),
      {seed: 1, numRuns: 10},
    );
  }

  it('never overlap', () =>
    assertSimulation(({maxVoiceCount}) => expect(maxVoiceCount).toBe(1)));

  it('each end exactly once', () =>
    assertSimulation(({lines}) =>
      lines.forEach(line => expect(line.onEnd).toHaveBeenCalledTimes(1)),
    ));

  it('leave at most the music player alive, besides the effects', () =>
    assertSimulation(({clips}) => {
      const liveClips = clips.filter(
        ({name, state}) =>
          !name.startsWith('effect_') && ['playing', 'paused'].includes(state),
      );
      expect(liveClips.length).toBeLessThanOrEqual(1);
    }));
});
