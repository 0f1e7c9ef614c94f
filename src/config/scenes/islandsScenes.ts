import {
  createAfterScene,
  createBeforeScene,
  createEncouragingScene,
  createRepairScene,
} from './sceneFactories';

// prettier-ignore
export const ISLANDS_SCENES = {
  before14: createBeforeScene(14, [
    {key: 'story.before14.1', speaker: 'orestis', action: 'worry', framing: 'wide'},
    {key: 'story.before14.2', speaker: 'danae', action: 'think', framing: 'cast'},
    {key: 'story.before14.3', speaker: 'lumi', action: 'point', framing: 'subject'},
  ]),
  after14: createAfterScene(14, [
    {key: 'story.after14.1', speaker: 'lumi', action: 'point', framing: 'subject', reactions: {danae: 'cheer'}},
    {key: 'story.after14.2', speaker: 'orestis', action: 'cheer', framing: 'wide', reactions: {danae: 'laugh', lumi: 'laugh'}, thought: 'cheesePie'},
  ]),
  before15: createBeforeScene(15, [
    {key: 'story.before15.1', speaker: 'danae', action: 'point', framing: 'wide'},
    {key: 'story.before15.2', speaker: 'lumi', action: 'talk', framing: 'subject'},
    {key: 'story.before15.3', speaker: 'orestis', action: 'insist', framing: 'cast', reactions: {danae: 'gasp'}, thought: 'chart'},
  ]),
  after15: createAfterScene(15, [
    {key: 'story.after15.1', speaker: 'orestis', action: 'cheer', framing: 'wide'},
    {key: 'story.after15.2', speaker: 'lumi', action: 'talk', framing: 'subject'},
    {key: 'story.after15.3', speaker: 'danae', action: 'laugh', framing: 'cast', reactions: {orestis: 'laugh'}},
  ]),
  before16: createBeforeScene(16, [
    {key: 'story.before16.1', speaker: 'lumi', action: 'insist', framing: 'wide'},
    {key: 'story.before16.2', speaker: 'danae', action: 'worry', framing: 'cast', reactions: {lumi: 'worry'}},
    {key: 'story.before16.3', speaker: 'orestis', action: 'point', framing: 'subject'},
  ]),
  after16: createAfterScene(16, [
    {key: 'story.after16.1', speaker: 'lumi', action: 'think', framing: 'wide'},
    {key: 'story.after16.2', speaker: 'orestis', action: 'cheer', framing: 'cast', reactions: {danae: 'cheer'}},
  ]),
  before17: createBeforeScene(17, [
    {key: 'story.before17.1', speaker: 'orestis', action: 'worry', framing: 'wide'},
    {key: 'story.before17.2', speaker: 'danae', action: 'think', framing: 'cast', reactions: {orestis: 'gasp'}},
    {key: 'story.before17.3', speaker: 'lumi', action: 'point', framing: 'subject'},
  ], 'fog'),
  after17: createAfterScene(17, [
    {key: 'story.after17.1', speaker: 'danae', action: 'gasp', framing: 'wide', reactions: {orestis: 'gasp'}},
    {key: 'story.after17.2', speaker: 'lumi', action: 'talk', framing: 'cast'},
    {key: 'story.after17.3', speaker: 'orestis', action: 'think', framing: 'wide', reactions: {danae: 'laugh'}, thought: 'radio', signal: [60, 62]},
  ]),
  before18: createBeforeScene(18, [
    {key: 'story.before18.1', speaker: 'danae', action: 'point', framing: 'wide'},
    {key: 'story.before18.2', speaker: 'lumi', action: 'think', framing: 'subject'},
    {key: 'story.before18.3', speaker: 'orestis', action: 'insist', framing: 'cast', reactions: {danae: 'gasp', lumi: 'gasp'}, thought: 'cheesePie'},
  ]),
  after18: createRepairScene(18, [
    {key: 'story.after18.1', speaker: 'orestis', action: 'cheer', framing: 'wide', reactions: {danae: 'cheer', lumi: 'cheer'}},
    {key: 'story.after18.2', speaker: 'lumi', action: 'talk', framing: 'cast', reactions: {orestis: 'laugh'}},
  ], [
    {key: 'story.after18.3', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {orestis: 'cheer'}},
  ]),
  encourage4: createEncouragingScene('islands', [
    {key: 'story.encourage4.1', speaker: 'danae', action: 'insist', framing: 'cast'},
    {key: 'story.encourage4.2', speaker: 'orestis', action: 'cheer', framing: 'wide', reactions: {lumi: 'laugh'}, thought: 'bun'},
  ]),
};
