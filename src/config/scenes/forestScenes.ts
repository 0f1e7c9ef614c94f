import {
  createAfterScene,
  createBeforeScene,
  createEncouragingScene,
  createRepairScene,
} from './sceneFactories';

// prettier-ignore
export const FOREST_SCENES = {
  before6: createBeforeScene(6, [
    {key: 'story.before6.1', speaker: 'orestis', action: 'worry', framing: 'wide'},
    {key: 'story.before6.2', speaker: 'lumi', action: 'point', framing: 'subject'},
    {key: 'story.before6.3', speaker: 'danae', action: 'think', framing: 'cast'},
    {key: 'story.before6.4', speaker: 'orestis', action: 'insist', framing: 'cast', thought: 'pizza'},
  ]),
  after6: createAfterScene(6, [
    {key: 'story.after6.1', speaker: 'lumi', action: 'cheer', framing: 'wide', reactions: {danae: 'cheer'}},
    {key: 'story.after6.2', speaker: 'orestis', action: 'worry', framing: 'cast', reactions: {danae: 'laugh', lumi: 'gasp'}, thought: 'apple'},
  ]),
  before7: createBeforeScene(7, [
    {key: 'story.before7.1', speaker: 'danae', action: 'think', framing: 'wide'},
    {key: 'story.before7.2', speaker: 'lumi', action: 'point', framing: 'subject'},
    {key: 'story.before7.3', speaker: 'orestis', action: 'worry', framing: 'cast'},
  ], 'darkness'),
  after7: createAfterScene(7, [
    {key: 'story.after7.1', speaker: 'orestis', action: 'cheer', framing: 'wide', reactions: {lumi: 'cheer'}, thought: 'mushroom'},
    {key: 'story.after7.2', speaker: 'danae', action: 'point', framing: 'wide', signal: [20, 22, 24]},
    {key: 'story.after7.3', speaker: 'lumi', action: 'think', framing: 'cast', reactions: {orestis: 'gasp'}},
  ]),
  before8: createBeforeScene(8, [
    {key: 'story.before8.1', speaker: 'danae', action: 'cheer', framing: 'wide', thought: 'catapult'},
    {key: 'story.before8.2', speaker: 'orestis', action: 'worry', framing: 'cast'},
    {key: 'story.before8.3', speaker: 'lumi', action: 'point', framing: 'subject'},
  ]),
  after8: createAfterScene(8, [
    {key: 'story.after8.1', speaker: 'lumi', action: 'cheer', framing: 'subject', reactions: {orestis: 'cheer'}},
    {key: 'story.after8.2', speaker: 'danae', action: 'laugh', framing: 'cast', reactions: {orestis: 'laugh'}, thought: 'catapult'},
  ]),
  before9: createBeforeScene(9, [
    {key: 'story.before9.1', speaker: 'orestis', action: 'point', framing: 'wide', thought: 'bun'},
    {key: 'story.before9.2', speaker: 'lumi', action: 'talk', framing: 'subject'},
    {key: 'story.before9.3', speaker: 'danae', action: 'point', framing: 'wide'},
  ]),
  after9: createRepairScene(9, [
    {key: 'story.after9.1', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {lumi: 'cheer'}},
  ], [
    {key: 'story.after9.2', speaker: 'orestis', action: 'laugh', framing: 'wide'},
    {key: 'story.after9.3', speaker: 'lumi', action: 'talk', framing: 'cast'},
  ]),
  encourage2: createEncouragingScene('forest', [
    {key: 'story.encourage2.1', speaker: 'orestis', action: 'talk', framing: 'cast', thought: 'notebook'},
    {key: 'story.encourage2.2', speaker: 'lumi', action: 'wave', framing: 'wide', reactions: {danae: 'laugh'}},
  ]),
};
