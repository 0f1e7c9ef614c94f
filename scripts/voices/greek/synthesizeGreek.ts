import type {Signal} from '../../audio/signal';
import type {GreekVoice} from '../voiceProfiles';
import {generateFrames} from './acousticModel';
import {listContextLabels} from './contextLabels';
import {applyProsody} from './prosody';
import {listSegments} from './segments';
import {splitPhrases} from './splitPhrases';
import {renderFrames} from './vocoder';

export function synthesizeGreek(text: string, voice: GreekVoice): Signal {
  const phrases = splitPhrases(text).map(phrase => ({
    tune: phrase.tune,
    segments: listSegments(phrase),
  }));
  const remainingFrames = generateFrames(
    phrases.flatMap(({segments}) => [
      ...listContextLabels(segments, 'transitionName'),
      ...listContextLabels(segments, 'spectrumName'),
    ]),
  );
  const frames = phrases.flatMap(({tune, segments}) => {
    const labelCount = segments.length + 2;
    const labelFrames = remainingFrames.splice(0, labelCount);
    const spectrumFrames = remainingFrames.splice(0, labelCount);
    segments.forEach(({transitionName, spectrumName}, index) => {
      if (spectrumName !== transitionName) {
        labelFrames[index + 1] = spectrumFrames[index + 1];
      }
    });
    return applyProsody(tune, segments, labelFrames, voice);
  });
  return renderFrames(frames, voice.formantRatio);
}
