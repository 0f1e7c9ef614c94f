import type {MusicTrack} from './audio';
import type {BackdropId} from './backdrop';
import type {CharacterId} from './cast';
import type {VoiceKey} from './message';
import type {RegionId, UnitId} from './unit';

export type SceneId =
  | 'intro'
  | 'finale'
  | `before${UnitId}`
  | `after${UnitId}`
  | `encourage${1 | 2 | 3 | 4 | 5}`;

/** A stage direction, which the player maps to a pose and an expression. */
export type Action =
  | 'talk'
  | 'point'
  | 'cheer'
  | 'worry'
  | 'think'
  | 'wave'
  | 'laugh'
  | 'gasp'
  | 'insist'
  | 'sigh';

/** The camera's target: the whole stage, the cast or the shot's subject. */
export type Framing = 'wide' | 'cast' | 'subject';

export type ThoughtId =
  | 'apple'
  | 'boot'
  | 'broccoli'
  | 'bun'
  | 'catapult'
  | 'chart'
  | 'cheesePie'
  | 'heart'
  | 'key'
  | 'mushroom'
  | 'notebook'
  | 'pizza'
  | 'radio'
  | 'screws'
  | 'television';

export interface Line {
  key: VoiceKey;
  speaker: CharacterId;
  action: Action;
  framing: Framing;
  /** The listeners' actions. A listener without one stands and smiles. */
  reactions?: Partial<Record<CharacterId, Action>>;
  /** Whom the speaker turns to. Defaults to the previous speaker. */
  addressee?: CharacterId;
  /** A picture in a cloud above the speaker. */
  thought?: ThoughtId;
  /** The numbers that the signal counts during the line. */
  signal?: number[];
}

export type FlightPhase = 'cruise' | 'breakdown' | 'landing' | 'liftOff';

/** What stands on the ground beside the cast. */
export type GroundSubject =
  | {
      kind: 'obstacle';
      unitId: UnitId;
      isCleared: boolean;
      /** Mirrors the obstacle, so that the cast stands on its far side. */
      isCrossed?: boolean;
    }
  | {kind: 'repair'; regionId: RegionId}
  | {kind: 'camp'; regionId: RegionId}
  | {kind: 'box'; isBuried: boolean}
  | {kind: 'lid'}
  | {kind: 'wreck'}
  | {kind: 'ship'};

export type Atmosphere = 'darkness' | 'fog';

export interface Shot {
  backdropId: BackdropId;
  /** A tint over the backdrop. */
  atmosphere?: Atmosphere;
  /** In a flight the cast is aboard the ship. */
  subject: GroundSubject | {kind: 'flight'; phase: FlightPhase};
  /** From left to right. With no cast, the shot is a close-up of its subject. */
  cast: CharacterId[];
  /** The members of `cast` who walk in when the shot starts. */
  entering?: CharacterId[];
  /** Lights the left edge of the screen, where Lumi is about to enter. */
  hasOffstageGlow?: boolean;
  lines: Line[];
}

export interface Scene {
  music: MusicTrack;
  shots: Shot[];
}

/** One step of a playing scene. */
export interface Cue {
  shot: Shot;
  line: Line;
  /** The camera cuts to the line's framing instead of moving there. */
  isCut: boolean;
  addressee?: CharacterId;
}
