import {additiveGenerators} from './generators/additiveGenerators';
import {divisionGenerators} from './generators/divisionGenerators';
import {multiplicationGenerators} from './generators/multiplicationGenerators';

export const columnGenerators = {
  ...additiveGenerators,
  ...multiplicationGenerators,
  ...divisionGenerators,
};
