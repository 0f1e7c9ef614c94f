import {
  createAfterScene,
  createBeforeScene,
  createEncouragingScene,
  createRepairScene,
} from './sceneFactories';

// prettier-ignore
export const CITY_SCENES = {
  before10: createBeforeScene(10, [
    {key: 'story.before10.1', speaker: 'lumi', action: 'wave', framing: 'wide', reactions: {danae: 'gasp'}},
    {key: 'story.before10.2', speaker: 'orestis', action: 'cheer', framing: 'subject'},
    {key: 'story.before10.3', speaker: 'danae', action: 'insist', framing: 'cast'},
  ]),
  after10: createAfterScene(10, [
    {key: 'story.after10.1', speaker: 'danae', action: 'cheer', framing: 'wide'},
    {key: 'story.after10.2', speaker: 'lumi', action: 'talk', framing: 'cast'},
    {key: 'story.after10.3', speaker: 'orestis', action: 'worry', framing: 'cast', reactions: {danae: 'gasp'}, thought: 'bun'},
  ]),
  before11: createBeforeScene(11, [
    {key: 'story.before11.1', speaker: 'lumi', action: 'point', framing: 'subject'},
    {key: 'story.before11.2', speaker: 'orestis', action: 'think', framing: 'cast', reactions: {danae: 'worry'}},
    {key: 'story.before11.3', speaker: 'danae', action: 'sigh', framing: 'wide', thought: 'screws'},
  ]),
  after11: createAfterScene(11, [
    {key: 'story.after11.1', speaker: 'danae', action: 'cheer', framing: 'cast'},
    {key: 'story.after11.2', speaker: 'lumi', action: 'point', framing: 'subject', reactions: {orestis: 'cheer'}},
  ]),
  before12: createBeforeScene(12, [
    {key: 'story.before12.1', speaker: 'orestis', action: 'worry', framing: 'wide', reactions: {lumi: 'gasp'}},
    {key: 'story.before12.2', speaker: 'danae', action: 'laugh', framing: 'cast', reactions: {orestis: 'gasp'}},
    {key: 'story.before12.3', speaker: 'lumi', action: 'point', framing: 'subject'},
  ]),
  after12: createAfterScene(12, [
    {key: 'story.after12.1', speaker: 'lumi', action: 'sigh', framing: 'wide', reactions: {danae: 'sigh', orestis: 'sigh'}},
    {key: 'story.after12.2', speaker: 'danae', action: 'cheer', framing: 'cast', thought: 'heart'},
    {key: 'story.after12.3', speaker: 'orestis', action: 'think', framing: 'cast', reactions: {danae: 'laugh', lumi: 'laugh'}},
  ]),
  before13: createBeforeScene(13, [
    {key: 'story.before13.1', speaker: 'danae', action: 'point', framing: 'wide'},
    {key: 'story.before13.2', speaker: 'lumi', action: 'think', framing: 'cast', reactions: {danae: 'laugh'}},
    {key: 'story.before13.3', speaker: 'orestis', action: 'insist', framing: 'wide'},
  ]),
  after13: createRepairScene(13, [
    {key: 'story.after13.1', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {orestis: 'cheer', lumi: 'cheer'}},
  ], [
    {key: 'story.after13.2', speaker: 'orestis', action: 'gasp', framing: 'wide', signal: [40, 42]},
    {key: 'story.after13.3', speaker: 'lumi', action: 'think', framing: 'cast', reactions: {danae: 'laugh'}},
  ]),
  encourage3: createEncouragingScene('city', [
    {key: 'story.encourage3.1', speaker: 'lumi', action: 'talk', framing: 'cast'},
    {key: 'story.encourage3.2', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {orestis: 'gasp'}},
  ]),
};
