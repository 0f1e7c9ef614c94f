import type {Marking} from '../../types/marking';
import type {Message, Translate, VoiceKey} from '../../types/message';
import type {CoachLine} from './CoachCard';

interface CoachContext {
  marking: Marking | null;
  /** The caption of the worked-answer step on show, if any. */
  caption: Message | undefined;
  instructionKey: VoiceKey;
  cheerKey: VoiceKey;
}

export function getCoachLine(
  {marking, caption, instructionKey, cheerKey}: CoachContext,
  translate: Translate,
): CoachLine {
  const createVoicedLine = (kind: CoachLine['kind'], voiceKey: VoiceKey) => ({
    kind,
    voiceKey,
    text: translate(voiceKey),
  });

  if (caption) {
    return {
      kind: 'caption',
      text: translate(caption.key, caption.values),
      voiceKey: null,
    };
  }
  switch (marking?.verdict) {
    case 'right':
      return createVoicedLine('cheer', cheerKey);
    case 'wrong':
      return createVoicedLine('hint', marking.hintKey);
    case 'unfinished':
      return {
        kind: 'unfinished',
        text: translate(marking.reasonKey),
        voiceKey: null,
      };
    default:
      return createVoicedLine('instruction', instructionKey);
  }
}
