import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import type {RegionId} from '../../../types/unit';
import {PALETTE} from '../props/palette';
import {PART_SILHOUETTES} from './shipGeometry';

const BATTERY = (
  <G>
    <Path d={PART_SILHOUETTES.valley} fill={PALETTE.green} stroke="none" />
    <Path
      d="M82 155H136V166H90Q82 166 82 158Z"
      fill={PALETTE.greenShade}
      stroke="none"
    />
    <Path
      d="M136 128H146Q154 128 154 136V158Q154 166 146 166H136Z"
      fill={PALETTE.gold}
    />
    <Path d="M154 139H162V155H154Z" fill={PALETTE.steel} />
    <Path d="M89 135H101" stroke={PALETTE.white} />
    <Path
      d="M116 132L102 150H111L107 162L123 143H113Z"
      fill={PALETTE.white}
      strokeWidth={2}
    />
    <Path d={`${PART_SILHOUETTES.valley}M141 147H149M145 143V151M88 147H95`} />
  </G>
);

const SOLAR_SAIL = (
  <G>
    <Path d={PART_SILHOUETTES.forest} fill={PALETTE.white} stroke="none" />
    <G
      stroke={PALETTE.coral}
      strokeOpacity={0.5}
      strokeWidth={12}
      strokeLinecap="butt">
      <Path d="M68 26Q87 70 70 113M93 26Q113 70 95 110M118 26Q139 70 120 110M143 26Q165 70 145 113" />
      <Path d="M60 44H164M63 68H168M62 92H166" />
    </G>
    <Path
      d="M115 38L122 51L136 47L132 61L145 68L132 75L136 89L122 85L115 98L108 85L94 89L98 75L85 68L98 61L94 47L108 51Z"
      fill={PALETTE.goldShade}
      strokeWidth={2}
    />
    <Circle cx={115} cy={68} r={15} fill={PALETTE.gold} strokeWidth={2} />
    <Path d="M110 64V66M120 64V66M109 72Q115 78 121 72" strokeWidth={2} />
    <Path d={PART_SILHOUETTES.forest} />
    <Path d="M51 20H159a4 4 0 0 1 0 8H51a4 4 0 0 1 0-8Z" fill={PALETTE.wood} />
  </G>
);

const COMPASS = (
  <G>
    <Circle cx={364} cy={85} r={6} fill={PALETTE.goldShade} />
    <Path d={PART_SILHOUETTES.city} fill={PALETTE.gold} />
    <Path
      d="M340 127A26 26 0 0 0 389 110Q378 136 340 127Z"
      fill={PALETTE.goldShade}
      stroke="none"
    />
    <Circle cx={364} cy={116} r={20} fill={PALETTE.cream} strokeWidth={2} />
    <Path d="M364 97V102M364 130V135M345 116H350M378 116H383" strokeWidth={2} />
    <Path
      d="M376 103L369 120L359 112Z"
      fill={PALETTE.coral}
      strokeWidth={1.6}
    />
    <Path d="M352 129L369 120L359 112Z" fill={PALETTE.blue} strokeWidth={1.6} />
    <Circle cx={364} cy={116} r={2.6} fill={PALETTE.white} strokeWidth={1.6} />
  </G>
);

const WINGS = (
  <G>
    <Path
      d="M208 208C182 190 146 198 102 190Q100 206 120 212L130 230Z"
      fill={PALETTE.tealShade}
    />
    <Path d={PART_SILHOUETTES.islands} fill={PALETTE.teal} />
    <Path
      d="M110 238Q134 236 152 230M134 252Q152 248 166 240M162 260Q174 256 182 248"
      strokeWidth={2}
    />
    <Path
      d="M206 208Q178 204 140 214Q142 228 160 227Q156 242 176 238Q176 254 196 248Q220 242 220 226Q220 212 206 208Z"
      fill={PALETTE.white}
    />
    <Circle cx={204} cy={225} r={8} fill={PALETTE.gold} strokeWidth={2} />
    <Path d="M200 229L208 221" strokeWidth={2} />
  </G>
);

const ENGINE = (
  <G>
    <Path
      d="M56 182V175H52V168H68V175H64V182Z"
      fill={PALETTE.gold}
      strokeWidth={2}
    />
    <Path d={PART_SILHOUETTES.mountain} fill={PALETTE.orange} stroke="none" />
    <Path
      d="M38 222H82V228Q82 236 74 236H46Q38 236 38 228Z"
      fill={PALETTE.orangeShade}
      stroke="none"
    />
    <Path d="M6 176L38 190V228L6 242Z" fill={PALETTE.steel} stroke="none" />
    <Path
      d="M6 224L38 218V228L6 242Z"
      fill={PALETTE.steelShade}
      stroke="none"
    />
    <Path d={`${PART_SILHOUETTES.mountain}M38 190V228M15 180V238M27 186V232`} />
    <Circle cx={60} cy={207} r={13} fill={PALETTE.white} />
    <Path d="M52 207A8 8 0 0 1 68 207" stroke={PALETTE.greenShade} />
    <Path d="M60 211L65 202" strokeWidth={2.2} />
  </G>
);

/** Each region's part, in the ship's coordinates. */
export const PART_DRAWINGS: Record<RegionId, ReactElement> = {
  valley: BATTERY,
  forest: SOLAR_SAIL,
  city: COMPASS,
  islands: WINGS,
  mountain: ENGINE,
};
