import type {ComponentType} from 'react';
import type {LazyRouteName, ScreenProps} from '../../types/navigation';
import {AboutScreen} from '../adult/AboutScreen';
import {AdultScreen} from '../adult/AdultScreen';
import {GateScreen} from '../adult/GateScreen';
import {SettingsScreen} from '../adult/SettingsScreen';
import {LogbookScreen} from '../adventure/logbook/LogbookScreen';
import {MapScreen} from '../adventure/map/MapScreen';
import {ResultsScreen} from '../adventure/results/ResultsScreen';
import {UnitScreen} from '../adventure/UnitScreen';
import {ActivityScreen} from '../game/ActivityScreen';
import {NotebookScreen} from '../notebook/NotebookScreen';
import {ProfileScreen} from '../onboarding/ProfileScreen';
import {SceneScreen} from '../story/SceneScreen';

export type ScreenTable = {
  [Name in LazyRouteName]: ComponentType<ScreenProps<Name>>;
};

export const SCREEN_BY_ROUTE: ScreenTable = {
  Profile: ProfileScreen,
  Scene: SceneScreen,
  Map: MapScreen,
  Unit: UnitScreen,
  Activity: ActivityScreen,
  Results: ResultsScreen,
  Logbook: LogbookScreen,
  Notebook: NotebookScreen,
  Gate: GateScreen,
  Adult: AdultScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
};
