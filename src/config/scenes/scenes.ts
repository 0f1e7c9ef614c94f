import type {CharacterId} from '../../types/cast';
import type {VoiceKey} from '../../types/message';
import type {Scene, SceneId} from '../../types/story';
import {CITY_SCENES} from './cityScenes';
import {FINALE_SCENE} from './finaleScene';
import {FOREST_SCENES} from './forestScenes';
import {INTRO_SCENE} from './introScene';
import {ISLANDS_SCENES} from './islandsScenes';
import {MOUNTAIN_SCENES} from './mountainScenes';
import {VALLEY_SCENES} from './valleyScenes';

export const SCENES: Record<SceneId, Scene> = {
  intro: INTRO_SCENE,
  ...VALLEY_SCENES,
  ...FOREST_SCENES,
  ...CITY_SCENES,
  ...ISLANDS_SCENES,
  ...MOUNTAIN_SCENES,
  finale: FINALE_SCENE,
};

export function listStoryLines(): {key: VoiceKey; speaker: CharacterId}[] {
  return Object.values(SCENES)
    .flatMap(scene => scene.shots)
    .flatMap(shot => shot.lines)
    .map(({key, speaker}) => ({key, speaker}));
}
