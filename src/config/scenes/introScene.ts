import type {Scene} from '../../types/story';
import {FULL_CAST} from './sceneFactories';

// prettier-ignore
export const INTRO_SCENE: Scene = {
  music: 'menu',
  shots: [
    {
      backdropId: 'space',
      subject: {kind: 'flight', phase: 'cruise'},
      cast: ['orestis', 'danae'],
      lines: [
        {key: 'story.intro.1', speaker: 'orestis', action: 'talk', framing: 'wide', thought: 'cheesePie'},
        {key: 'story.intro.2', speaker: 'danae', action: 'cheer', framing: 'wide'},
        {key: 'story.intro.3', speaker: 'orestis', action: 'worry', framing: 'cast'},
        {key: 'story.intro.4', speaker: 'danae', action: 'laugh', framing: 'cast', reactions: {orestis: 'gasp'}, thought: 'screws'},
      ],
    },
    {
      backdropId: 'space',
      subject: {kind: 'flight', phase: 'breakdown'},
      cast: ['orestis', 'danae'],
      lines: [
        {key: 'story.intro.5', speaker: 'orestis', action: 'worry', framing: 'wide', reactions: {danae: 'gasp'}},
      ],
    },
    {
      backdropId: 'valley',
      subject: {kind: 'flight', phase: 'landing'},
      cast: ['orestis', 'danae'],
      lines: [
        {key: 'story.intro.6', speaker: 'danae', action: 'insist', framing: 'wide', reactions: {orestis: 'worry'}},
      ],
    },
    {
      backdropId: 'valley',
      subject: {kind: 'wreck'},
      cast: ['orestis', 'danae'],
      hasOffstageGlow: true,
      lines: [
        {key: 'story.intro.7', speaker: 'orestis', action: 'worry', framing: 'wide', reactions: {danae: 'think'}, thought: 'cheesePie'},
      ],
    },
    {
      backdropId: 'valley',
      subject: {kind: 'wreck'},
      cast: FULL_CAST,
      entering: ['lumi'],
      lines: [
        {key: 'story.intro.8', speaker: 'lumi', action: 'wave', framing: 'wide', reactions: {danae: 'gasp', orestis: 'worry'}},
        {key: 'story.intro.9', speaker: 'danae', action: 'laugh', framing: 'cast', reactions: {orestis: 'gasp'}},
        {key: 'story.intro.10', speaker: 'lumi', action: 'talk', framing: 'cast'},
        {key: 'story.intro.11', speaker: 'orestis', action: 'think', framing: 'wide', reactions: {danae: 'think'}, thought: 'radio', signal: [2, 4, 6]},
        {key: 'story.intro.12', speaker: 'lumi', action: 'point', framing: 'wide'},
        {key: 'story.intro.13', speaker: 'danae', action: 'cheer', framing: 'cast'},
        {key: 'story.intro.14', speaker: 'lumi', action: 'cheer', framing: 'wide', reactions: {danae: 'laugh', orestis: 'laugh'}},
      ],
    },
  ],
};
