import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {selectPendingSceneId} from '../store/selectors';
import type {RouteParams} from '../types/navigation';
import {useAppStore} from './useAppStore';

/** Returns a function that leaves the screen for the map, through the intro or finale if one is due. */
export function useOpenMap() {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const store = useAppStore();
  return () => {
    const sceneId = selectPendingSceneId(store.getState());
    if (sceneId) {
      navigation.replace('Scene', {sceneId});
    } else {
      navigation.popTo('Map');
    }
  };
}
