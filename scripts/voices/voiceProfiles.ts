import type {CharacterId} from '../../src/types/cast';

export interface GreekVoice {
  pitchHz: number;
  /** Scales the intonation. */
  pitchRange: number;
  /** Above 1 for a vocal tract smaller than the model speaker's. */
  formantRatio: number;
  tempo: number;
}

export interface EnglishVoice {
  modelName: string;
  pitchRatio: number;
  formantRatio: number;
  tempo: number;
}

export const VOICES: {
  el: Record<CharacterId, GreekVoice>;
  en: Record<CharacterId, EnglishVoice>;
} = {
  el: {
    danae: {pitchHz: 240, pitchRange: 1.1, formantRatio: 1.02, tempo: 1.04},
    orestis: {pitchHz: 185, pitchRange: 0.9, formantRatio: 0.96, tempo: 1.02},
    lumi: {pitchHz: 132, pitchRange: 1, formantRatio: 0.89, tempo: 1.04},
  },
  en: {
    danae: {
      modelName: 'clb',
      pitchRatio: 1.35,
      formantRatio: 1.04,
      tempo: 0.95,
    },
    orestis: {
      modelName: 'bdl',
      pitchRatio: 1.55,
      formantRatio: 1.12,
      tempo: 0.95,
    },
    lumi: {modelName: 'bdl', pitchRatio: 1, formantRatio: 1, tempo: 0.92},
  },
};
