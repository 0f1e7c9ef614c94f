import type {CharacterId} from '../../types/cast';
import type {Scene} from '../../types/story';
import {FULL_CAST} from './sceneFactories';

// Orestis leads the way to the box.
const BOX_CAST: CharacterId[] = ['lumi', 'danae', 'orestis'];

// prettier-ignore
export const FINALE_SCENE: Scene = {
  music: 'mountain',
  shots: [
    {
      backdropId: 'mountain',
      subject: {kind: 'box', isBuried: true},
      cast: BOX_CAST,
      entering: FULL_CAST,
      lines: [
        {key: 'story.finale.1', speaker: 'orestis', action: 'insist', framing: 'wide', reactions: {danae: 'gasp', lumi: 'gasp'}},
        {key: 'story.finale.2', speaker: 'danae', action: 'point', framing: 'wide', signal: [96, 98]},
      ],
    },
    {
      backdropId: 'mountain',
      subject: {kind: 'box', isBuried: false},
      cast: BOX_CAST,
      lines: [
        {key: 'story.finale.3', speaker: 'lumi', action: 'gasp', framing: 'wide', reactions: {danae: 'gasp', orestis: 'gasp'}, signal: [100]},
        {key: 'story.finale.4', speaker: 'danae', action: 'think', framing: 'subject'},
      ],
    },
    {
      backdropId: 'mountain',
      subject: {kind: 'lid'},
      cast: [],
      lines: [
        {key: 'story.finale.5', speaker: 'orestis', action: 'gasp', framing: 'subject'},
      ],
    },
    {
      backdropId: 'mountain',
      subject: {kind: 'box', isBuried: false},
      cast: BOX_CAST,
      lines: [
        {key: 'story.finale.6', speaker: 'lumi', action: 'gasp', framing: 'cast'},
        {key: 'story.finale.7', speaker: 'danae', action: 'think', framing: 'wide', reactions: {orestis: 'think', lumi: 'think'}, thought: 'key'},
      ],
    },
    {
      backdropId: 'mountain',
      subject: {kind: 'ship'},
      cast: FULL_CAST,
      entering: FULL_CAST,
      lines: [
        {key: 'story.finale.8', speaker: 'orestis', action: 'laugh', framing: 'wide', thought: 'cheesePie'},
        {key: 'story.finale.9', speaker: 'danae', action: 'wave', framing: 'wide', reactions: {lumi: 'gasp'}, addressee: 'lumi', thought: 'heart'},
        {key: 'story.finale.10', speaker: 'lumi', action: 'cheer', framing: 'cast', reactions: {danae: 'cheer', orestis: 'cheer'}},
      ],
    },
    {
      backdropId: 'mountain',
      subject: {kind: 'flight', phase: 'liftOff'},
      cast: FULL_CAST,
      lines: [
        {key: 'story.finale.11', speaker: 'danae', action: 'laugh', framing: 'wide', reactions: {orestis: 'laugh', lumi: 'laugh'}},
      ],
    },
    {
      backdropId: 'space',
      subject: {kind: 'flight', phase: 'cruise'},
      cast: FULL_CAST,
      lines: [
        {key: 'story.finale.12', speaker: 'orestis', action: 'talk', framing: 'cast', thought: 'key'},
      ],
    },
  ],
};
