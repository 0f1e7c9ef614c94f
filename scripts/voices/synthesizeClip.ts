import {convertAudio, encodeMp3} from '../audio/audioFiles';
import {normalizeLoudness} from '../audio/loudness';
import {assertProgramsInstalled} from '../audio/programs';
import {synthesizeGreek} from './greek/synthesizeGreek';
import {GREEK_MODEL_NAME} from './greek/acousticModel';
import type {VoiceLine} from './lineTable';
import {assertVoiceInstalled} from './rhvoiceData';
import {synthesizeEnglish} from './synthesizeEnglish';
import {trimSilence} from './trimSilence';
import {VOICES} from './voiceProfiles';

const BITRATE_KBPS = 30;
const LOUDNESS_DB = -18;

export function assertSynthesizersInstalled() {
  assertProgramsInstalled(['hts_engine', 'RHVoice-test', 'sox', 'lame']);
  assertVoiceInstalled(GREEK_MODEL_NAME, 'rhvoice-esperanto');
  for (const {modelName} of Object.values(VOICES.en)) {
    assertVoiceInstalled(modelName, 'rhvoice-english');
  }
}

/** Returns the bytes of an MP3 file. */
export function synthesizeClip({language, speaker, text}: VoiceLine): Buffer {
  const speech =
    language === 'el'
      ? synthesizeGreek(text, VOICES.el[speaker])
      : synthesizeEnglish(text, VOICES.en[speaker]);
  const filtered = convertAudio(
    trimSilence(speech),
    speech.sampleRate,
    'highpass 90 fade 0.01 -0 0.03',
  );
  return encodeMp3(normalizeLoudness(filtered, LOUDNESS_DB), BITRATE_KBPS);
}
