import type {CharacterId, Puppet} from '../../../types/cast';
import {DANAE} from './danae';
import {LUMI} from './lumi';
import {ORESTIS} from './orestis';

export const PUPPETS: Record<CharacterId, Puppet> = {
  danae: DANAE,
  orestis: ORESTIS,
  lumi: LUMI,
};
