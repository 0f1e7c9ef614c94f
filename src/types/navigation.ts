import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SceneId} from './story';
import type {UnitId} from './unit';

export type RouteParams = {
  Picker: undefined;
  /** Without a profileId the form creates a profile. */
  Profile: {profileId?: string};
  /** A replay returns to the previous screen; any other scene continues to the map. */
  Scene: {sceneId: SceneId; isReplay?: boolean};
  Map: undefined;
  Unit: {unitId: UnitId};
  Activity: undefined;
  Results: undefined;
  Logbook: undefined;
  Notebook: undefined;
  Gate: undefined;
  Adult: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export type LazyRouteName = Exclude<keyof RouteParams, 'Picker'>;
