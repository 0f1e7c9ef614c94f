import {G, Path} from 'react-native-svg';
import {traceMeander} from '../props/meander';
import {PALETTE} from '../props/palette';

const TANK =
  'M90 166H312C350 166 376 186 376 208C376 232 346 254 304 254H104C80 254 68 234 68 209C68 184 74 166 90 166Z';
const DOME = 'M168 166C164 96 200 58 250 58C300 58 336 96 332 166Z';
const SHOWER_PIPE = 'M80 172C52 168 58 128 38 130';
const WHEEL_STRUTS = 'M124 250L116 280M286 250L296 280';
const CHILD_SEATS =
  'M186 166V140Q186 128 198 128H212Q224 128 224 140V166ZM236 166V140Q236 128 248 128H262Q274 128 274 140V166ZM199 138V154M211 138V154M249 138V154M261 138V154';
const LUMI_SEAT =
  'M204 166V116Q204 98 222 98H244Q262 98 262 116V166ZM219 110V150M233 108V150M247 110V150';
const HELM =
  'M292 146a12 12 0 1 0 24 0a12 12 0 1 0-24 0M304 128V166M286 146H322M291 133L317 159M317 133L291 159';
const MEANDER = traceMeander(86, 188, 11);
const NAME_LETTERS =
  'M233 230L239 212L245 230M235 225H243M251 230V212H255a5 5 0 0 1 0 11H251M266 230V212H276M280 230H285V227C277 221 280 212 287 212C294 212 297 221 289 227V230H294';

interface HullBackProps {
  hasThirdSeat: boolean;
}

/** What is behind the crew: the cockpit, within COCKPIT_BOUNDS. */
export function HullBack({hasThirdSeat}: HullBackProps) {
  return (
    <G>
      <Path d="M250 58V48L258 42L250 36" />
      <Path d="M244 31a6 6 0 1 0 12 0a6 6 0 1 0-12 0" fill={PALETTE.coral} />
      <Path d={DOME} fill={PALETTE.glass} fillOpacity={0.88} stroke="none" />
      {hasThirdSeat && <Path d={LUMI_SEAT} fill={PALETTE.gold} />}
      <Path d={CHILD_SEATS} fill={PALETTE.coral} />
      <Path d={HELM} strokeWidth={7} />
      <Path d={HELM} stroke={PALETTE.wood} strokeWidth={3} />
    </G>
  );
}

interface HullFrontProps {
  /** The eye on the prow is shut while the ship has no battery. */
  isPowered: boolean;
}

/** What is in front of the crew: the glass and the water heater, rigged and painted like an ancient ship. */
export function HullFront({isPowered}: HullFrontProps) {
  return (
    <G>
      <Path d="M108 4L76 9L108 17Z" fill={PALETTE.blue} strokeWidth={2} />
      <Path d="M106 168V6a4 4 0 0 1 8 0V168Z" fill={PALETTE.wood} />
      <Path
        d="M338 176Q358 164 358 140H370Q374 170 360 190Z"
        fill={PALETTE.wood}
      />
      <Path d={SHOWER_PIPE + WHEEL_STRUTS} strokeWidth={11} />
      <Path
        d={SHOWER_PIPE + WHEEL_STRUTS}
        stroke={PALETTE.steel}
        strokeWidth={6}
      />
      <Path d="M20 130C28 116 50 126 42 148Z" fill={PALETTE.gold} />
      <Path
        d="M98 280a18 18 0 1 0 36 0a18 18 0 1 0-36 0M278 280a18 18 0 1 0 36 0a18 18 0 1 0-36 0"
        fill={PALETTE.steelDark}
      />
      <Path
        d="M107 280a9 9 0 1 0 18 0a9 9 0 1 0-18 0M287 280a9 9 0 1 0 18 0a9 9 0 1 0-18 0M113 280H119M293 280H299"
        fill={PALETTE.gold}
        strokeWidth={2}
      />
      <Path d={DOME} />
      <Path
        d="M186 108Q196 82 220 72M180 126L181 121"
        stroke={PALETTE.white}
        strokeWidth={5}
        strokeOpacity={0.8}
      />
      <Path d={TANK} fill={PALETTE.cream} stroke="none" />
      <Path
        d="M71 228Q90 240 120 240H310L304 254H104Q78 254 71 228Z"
        fill={PALETTE.creamShade}
        stroke="none"
      />
      <Path
        d="M90 166H312L316 196H69Q72 166 90 166Z"
        fill={PALETTE.blue}
        strokeWidth={2}
      />
      <Path d={MEANDER} stroke={PALETTE.white} strokeWidth={2.2} />
      <Path
        d="M306 166H312C350 166 376 186 376 208C376 232 346 254 304 254Q316 210 306 166Z"
        fill={PALETTE.orange}
      />
      <Path
        d="M309 238Q356 236 376 208C376 232 346 254 305 254Z"
        fill={PALETTE.orangeShade}
        stroke="none"
      />
      <Path
        d="M320 175Q338 176 350 183"
        stroke={PALETTE.cream}
        strokeWidth={3.5}
      />
      <Path d={TANK} />
      <Path
        d="M166 160H334a4 4 0 0 1 0 9H166a4 4 0 0 1 0-9Z"
        fill={PALETTE.gold}
      />
      <Path
        d="M122 208L156 205L158 231L124 234Z"
        fill={PALETTE.steel}
        strokeWidth={2}
      />
      <Path
        d="M128 213h.1M151 211h.1M152 226h.1M129 228h.1M92 206h.1M91 219h.1M94 232h.1"
        strokeWidth={3.4}
      />
      <Path d={NAME_LETTERS} stroke={PALETTE.blue} strokeWidth={3.4} />
      {isPowered ? (
        <G>
          <Path
            d="M320 208Q340 184 362 208Q340 226 320 208Z"
            fill={PALETTE.white}
          />
          <Path
            d="M334 206a9 9 0 1 0 18 0a9 9 0 1 0-18 0"
            fill={PALETTE.blue}
            strokeWidth={2}
          />
          <Path d="M344 206h.1" strokeWidth={9} />
          <Path d="M346 203h.1" stroke={PALETTE.white} strokeWidth={4} />
        </G>
      ) : (
        <Path d="M321 205Q340 222 361 205M329 211L326 217M341 214V221M353 211L356 217" />
      )}
    </G>
  );
}
