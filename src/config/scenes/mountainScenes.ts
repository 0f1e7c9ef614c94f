import {
  createAfterScene,
  createBeforeScene,
  createEncouragingScene,
  createRepairScene,
} from './sceneFactories';

// prettier-ignore
export const MOUNTAIN_SCENES = {
  before19: createBeforeScene(19, [
    {key: 'story.before19.1', speaker: 'lumi', action: 'sigh', framing: 'wide'},
    {key: 'story.before19.2', speaker: 'orestis', action: 'talk', framing: 'subject', addressee: 'danae'},
    {key: 'story.before19.3', speaker: 'danae', action: 'insist', framing: 'cast', reactions: {orestis: 'gasp'}},
  ]),
  after19: createAfterScene(19, [
    {key: 'story.after19.1', speaker: 'danae', action: 'point', framing: 'subject', reactions: {lumi: 'cheer'}},
    {key: 'story.after19.2', speaker: 'orestis', action: 'gasp', framing: 'cast', reactions: {danae: 'laugh', lumi: 'laugh'}},
  ]),
  before20: createBeforeScene(20, [
    {key: 'story.before20.1', speaker: 'orestis', action: 'think', framing: 'cast'},
    {key: 'story.before20.2', speaker: 'lumi', action: 'worry', framing: 'subject', reactions: {orestis: 'worry'}},
    {key: 'story.before20.3', speaker: 'danae', action: 'point', framing: 'wide'},
  ]),
  after20: createAfterScene(20, [
    {key: 'story.after20.1', speaker: 'danae', action: 'cheer', framing: 'subject', reactions: {lumi: 'cheer'}},
    {key: 'story.after20.2', speaker: 'orestis', action: 'laugh', framing: 'cast', thought: 'cheesePie'},
  ]),
  before21: createBeforeScene(21, [
    {key: 'story.before21.1', speaker: 'danae', action: 'point', framing: 'wide'},
    {key: 'story.before21.2', speaker: 'lumi', action: 'worry', framing: 'cast', reactions: {danae: 'gasp', orestis: 'gasp'}},
    {key: 'story.before21.3', speaker: 'orestis', action: 'insist', framing: 'wide'},
  ]),
  after21: createAfterScene(21, [
    {key: 'story.after21.1', speaker: 'lumi', action: 'laugh', framing: 'cast', reactions: {orestis: 'cheer'}},
    {key: 'story.after21.2', speaker: 'danae', action: 'think', framing: 'wide', reactions: {orestis: 'gasp'}, signal: [80, 82]},
  ]),
  before22: createBeforeScene(22, [
    {key: 'story.before22.1', speaker: 'orestis', action: 'think', framing: 'wide'},
    {key: 'story.before22.2', speaker: 'lumi', action: 'talk', framing: 'cast', reactions: {danae: 'laugh'}},
    {key: 'story.before22.3', speaker: 'danae', action: 'point', framing: 'subject'},
  ]),
  after22: createAfterScene(22, [
    {key: 'story.after22.1', speaker: 'danae', action: 'gasp', framing: 'wide', reactions: {lumi: 'sigh'}, addressee: 'lumi'},
    {key: 'story.after22.2', speaker: 'lumi', action: 'sigh', framing: 'cast', reactions: {danae: 'sigh', orestis: 'sigh'}},
    {key: 'story.after22.3', speaker: 'orestis', action: 'insist', framing: 'cast', reactions: {lumi: 'gasp'}, thought: 'notebook'},
  ]),
  before23: createBeforeScene(23, [
    {key: 'story.before23.1', speaker: 'orestis', action: 'point', framing: 'wide', signal: [90, 92]},
    {key: 'story.before23.2', speaker: 'lumi', action: 'worry', framing: 'cast'},
    {key: 'story.before23.3', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {orestis: 'cheer', lumi: 'laugh'}},
  ]),
  after23: createRepairScene(23, [
    {key: 'story.after23.1', speaker: 'lumi', action: 'cheer', framing: 'wide', reactions: {danae: 'cheer', orestis: 'cheer'}},
  ], [
    {key: 'story.after23.2', speaker: 'danae', action: 'cheer', framing: 'wide'},
    {key: 'story.after23.3', speaker: 'orestis', action: 'gasp', framing: 'cast', reactions: {danae: 'think', lumi: 'think'}},
  ]),
  encourage5: createEncouragingScene('mountain', [
    {key: 'story.encourage5.1', speaker: 'orestis', action: 'talk', framing: 'cast'},
    {key: 'story.encourage5.2', speaker: 'lumi', action: 'wave', framing: 'wide', reactions: {danae: 'cheer', orestis: 'cheer'}},
  ]),
};
