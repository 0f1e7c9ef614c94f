import type {CharacterId, Expression, Pose} from '../../types/cast';
import type {Action, Cue, Line, Scene} from '../../types/story';

interface Acting {
  pose: Pose;
  expression: Expression;
}

const LISTENING: Acting = {pose: 'idle', expression: 'neutral'};

const ACTING_BY_ACTION: Record<Action, Acting> = {
  talk: {pose: 'idle', expression: 'happy'},
  point: {pose: 'point', expression: 'happy'},
  cheer: {pose: 'cheer', expression: 'laughing'},
  worry: {pose: 'worry', expression: 'worried'},
  think: {pose: 'think', expression: 'thinking'},
  wave: {pose: 'wave', expression: 'happy'},
  laugh: {pose: 'idle', expression: 'laughing'},
  gasp: {pose: 'worry', expression: 'surprised'},
  insist: {pose: 'idle', expression: 'determined'},
  sigh: {pose: 'idle', expression: 'sad'},
};

export function listCues(scene: Scene): Cue[] {
  const cues = scene.shots.flatMap(shot =>
    shot.lines.map((line, index) => ({
      shot,
      line,
      // The camera moves in from a wide framing, and cuts away from a close one.
      isCut: index > 0 && shot.lines[index - 1].framing !== 'wide',
    })),
  );
  return cues.map((cue, index) => ({
    ...cue,
    addressee: cue.line.addressee ?? cues[index - 1]?.line.speaker,
  }));
}

export function getActing(line: Line, characterId: CharacterId): Acting {
  const action =
    characterId === line.speaker ? line.action : line.reactions?.[characterId];
  return action ? ACTING_BY_ACTION[action] : LISTENING;
}

/** Listeners face the speaker and the speaker faces the addressee, unless the line is about the subject on the right. */
export function getFacing(
  {shot, line, addressee}: Cue,
  characterId: CharacterId,
): 'left' | 'right' {
  const targetId = characterId === line.speaker ? addressee : line.speaker;
  if (!targetId || line.action === 'point' || line.framing === 'subject') {
    return 'right';
  }
  return shot.cast.indexOf(targetId) < shot.cast.indexOf(characterId)
    ? 'left'
    : 'right';
}
