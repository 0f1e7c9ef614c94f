import {
  createAfterScene,
  createBeforeScene,
  createEncouragingScene,
  createRepairScene,
} from './sceneFactories';

// prettier-ignore
export const VALLEY_SCENES = {
  before1: createBeforeScene(1, [
    {key: 'story.before1.1', speaker: 'orestis', action: 'worry', framing: 'wide'},
    {key: 'story.before1.2', speaker: 'lumi', action: 'point', framing: 'subject'},
    {key: 'story.before1.3', speaker: 'danae', action: 'insist', framing: 'cast', reactions: {lumi: 'gasp'}, thought: 'television'},
    {key: 'story.before1.4', speaker: 'lumi', action: 'worry', framing: 'wide', reactions: {danae: 'think'}},
  ], 'darkness'),
  after1: createAfterScene(1, [
    {key: 'story.after1.1', speaker: 'danae', action: 'cheer', framing: 'subject', reactions: {orestis: 'cheer', lumi: 'cheer'}},
    {key: 'story.after1.2', speaker: 'lumi', action: 'talk', framing: 'cast', reactions: {danae: 'gasp'}},
    {key: 'story.after1.3', speaker: 'orestis', action: 'laugh', framing: 'cast', reactions: {danae: 'laugh'}, thought: 'notebook'},
  ]),
  before2: createBeforeScene(2, [
    {key: 'story.before2.1', speaker: 'orestis', action: 'cheer', framing: 'wide'},
    {key: 'story.before2.2', speaker: 'lumi', action: 'worry', framing: 'wide', reactions: {danae: 'cheer'}, addressee: 'danae'},
    {key: 'story.before2.3', speaker: 'danae', action: 'worry', framing: 'cast', reactions: {orestis: 'laugh'}, thought: 'boot'},
  ]),
  after2: createAfterScene(2, [
    {key: 'story.after2.1', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {lumi: 'cheer'}},
    {key: 'story.after2.2', speaker: 'orestis', action: 'think', framing: 'cast', reactions: {danae: 'laugh', lumi: 'laugh'}, thought: 'broccoli'},
  ], {isCrossed: true}),
  before3: createBeforeScene(3, [
    {key: 'story.before3.1', speaker: 'danae', action: 'insist', framing: 'wide', reactions: {lumi: 'gasp'}},
    {key: 'story.before3.2', speaker: 'orestis', action: 'think', framing: 'cast', reactions: {danae: 'gasp'}},
    {key: 'story.before3.3', speaker: 'lumi', action: 'point', framing: 'subject'},
  ]),
  after3: createAfterScene(3, [
    {key: 'story.after3.1', speaker: 'lumi', action: 'sigh', framing: 'subject'},
    {key: 'story.after3.2', speaker: 'danae', action: 'cheer', framing: 'cast', reactions: {orestis: 'worry'}},
    {key: 'story.after3.3', speaker: 'orestis', action: 'think', framing: 'wide', thought: 'radio', signal: [8, 10, 12]},
  ], {isCrossed: true}),
  before4: createBeforeScene(4, [
    {key: 'story.before4.1', speaker: 'orestis', action: 'think', framing: 'wide'},
    {key: 'story.before4.2', speaker: 'lumi', action: 'point', framing: 'subject', reactions: {orestis: 'gasp'}},
    {key: 'story.before4.3', speaker: 'danae', action: 'insist', framing: 'cast'},
    {key: 'story.before4.4', speaker: 'lumi', action: 'talk', framing: 'wide'},
  ]),
  after4: createAfterScene(4, [
    {key: 'story.after4.1', speaker: 'danae', action: 'point', framing: 'subject', reactions: {orestis: 'cheer'}},
    {key: 'story.after4.2', speaker: 'lumi', action: 'cheer', framing: 'cast'},
    {key: 'story.after4.3', speaker: 'orestis', action: 'sigh', framing: 'cast', reactions: {danae: 'laugh'}},
  ]),
  before5: createBeforeScene(5, [
    {key: 'story.before5.1', speaker: 'danae', action: 'point', framing: 'wide'},
    {key: 'story.before5.2', speaker: 'lumi', action: 'talk', framing: 'subject'},
    {key: 'story.before5.3', speaker: 'orestis', action: 'insist', framing: 'cast', reactions: {danae: 'laugh'}},
  ]),
  after5: createRepairScene(5, [
    {key: 'story.after5.1', speaker: 'danae', action: 'cheer', framing: 'wide', reactions: {orestis: 'cheer', lumi: 'cheer'}},
  ], [
    {key: 'story.after5.2', speaker: 'lumi', action: 'worry', framing: 'wide'},
    {key: 'story.after5.3', speaker: 'orestis', action: 'laugh', framing: 'cast', reactions: {lumi: 'cheer'}, thought: 'notebook'},
  ]),
  encourage1: createEncouragingScene('valley', [
    {key: 'story.encourage1.1', speaker: 'danae', action: 'talk', framing: 'cast'},
    {key: 'story.encourage1.2', speaker: 'lumi', action: 'cheer', framing: 'wide', reactions: {danae: 'laugh', orestis: 'laugh'}},
  ]),
};
