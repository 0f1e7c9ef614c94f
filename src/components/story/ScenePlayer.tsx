import type {ReactNode} from 'react';
import type {SceneId} from '../../types/story';

interface ScenePlayerProps {
  sceneId: SceneId;
  canSkip: boolean;
  /** A button shown beside Skip. */
  extraControl?: ReactNode;
  onEnd(): void;
}

export function ScenePlayer({extraControl}: ScenePlayerProps) {
  return extraControl;
}
