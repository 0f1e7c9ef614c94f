export type CharacterId = 'danae' | 'orestis' | 'lumi';

export type Pose =
  'idle' | 'walk' | 'point' | 'cheer' | 'worry' | 'think' | 'wave';

export type Expression =
  | 'neutral'
  | 'happy'
  | 'laughing'
  | 'worried'
  | 'surprised'
  | 'thinking'
  | 'determined'
  | 'sad';
