import {getDurationMs} from '../../../scripts/audio/signal';
import type {VoiceLine} from '../../../scripts/voices/lineTable';
import {
  createManifestEntry,
  getClipStatus,
} from '../../../scripts/voices/manifest';
import {formatRecordingScript} from '../../../scripts/voices/recordingScript';
import {trimSilence} from '../../../scripts/voices/trimSilence';

const LINE: VoiceLine = {
  key: 'coach.cheer.1',
  language: 'el',
  clipName: 'el_coach_cheer_1',
  speaker: 'lumi',
  text: 'Μπράβο!',
};
const EDITED_LINE = {...LINE, text: 'Σωστά!'};
const FILE = Buffer.from('clip');

describe('a synthesised clip', () => {
  const entry = createManifestEntry(LINE, FILE, 'synthesis');

  it('is current while nothing changes', () => {
    expect(getClipStatus(LINE, FILE, entry)).toBe('current');
  });

  it('is missing without its file', () => {
    expect(getClipStatus(LINE, null, entry)).toBe('missing');
  });

  it('is stale after a change of text', () => {
    expect(getClipStatus(EDITED_LINE, FILE, entry)).toBe('stale');
  });

  it('is stale after a change of speaker', () => {
    expect(getClipStatus({...LINE, speaker: 'danae'}, FILE, entry)).toBe(
      'stale',
    );
  });

  it('is stale after a change of voice or pronunciation', () => {
    expect(getClipStatus(LINE, FILE, {...entry, synthesisHash: 'old'})).toBe(
      'stale',
    );
  });

  it('becomes a recording when its file is replaced', () => {
    expect(getClipStatus(LINE, Buffer.from('actor'), entry)).toBe(
      'newRecording',
    );
  });
});

describe('a recording', () => {
  const entry = createManifestEntry(LINE, FILE, 'recording');

  it('is current while its line is unchanged', () => {
    expect(getClipStatus(LINE, FILE, entry)).toBe('current');
  });

  it('is reported, not regenerated, after a change of text', () => {
    expect(getClipStatus(EDITED_LINE, FILE, entry)).toBe('staleRecording');
  });
});

it('groups the recording script by character', () => {
  const script = formatRecordingScript([
    {...LINE, clipName: 'a'},
    {...LINE, clipName: 'b', speaker: 'danae'},
    {...EDITED_LINE, clipName: 'c'},
  ]);
  expect(script.split('\n').filter(Boolean)).toEqual([
    '## lumi (el)',
    '- `a.mp3`: Μπράβο!',
    '- `c.mp3`: Σωστά!',
    '## danae (el)',
    '- `b.mp3`: Μπράβο!',
  ]);
});

it('trims silence to a margin of 60 ms at each end', () => {
  const samples = new Float32Array(3000).fill(0.5, 1000, 2000);
  expect(getDurationMs(trimSilence({samples, sampleRate: 1000}))).toBe(1120);
});
