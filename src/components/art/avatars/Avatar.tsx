import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo} from 'react';
import {View} from 'react-native';
import type {Drawing} from '../../../types/drawing';
import type {AvatarId} from '../../../types/save';
import {Deferred} from '../../common/Deferred';
import {DrawingSvg} from '../drawing/DrawingSvg';
import {
  drawBunGirl,
  drawCapBoy,
  drawHeadphoneGirl,
  drawHelmetBoy,
  drawPigtailGirl,
  drawSpikyBoy,
} from './childAvatars';
import {
  drawAerialRobot,
  drawOneEyedMonster,
  drawPilotDog,
  drawRocketRobot,
  drawSpaceCat,
  drawThreeEyedAlien,
} from './companionAvatars';

const DRAW_FUNCTIONS: Record<AvatarId, () => Drawing> = {
  1: drawPigtailGirl,
  2: drawHelmetBoy,
  3: drawSpaceCat,
  4: drawAerialRobot,
  5: drawBunGirl,
  6: drawThreeEyedAlien,
  7: drawCapBoy,
  8: drawPilotDog,
  9: drawHeadphoneGirl,
  10: drawOneEyedMonster,
  11: drawSpikyBoy,
  12: drawRocketRobot,
};

const getAvatarDrawing = weakMapMemoize((avatarId: AvatarId) =>
  DRAW_FUNCTIONS[avatarId](),
);

interface AvatarProps {
  avatarId: AvatarId;
  size: number;
}

function AvatarDrawing({avatarId, size}: AvatarProps) {
  return (
    <DrawingSvg
      drawing={getAvatarDrawing(avatarId)}
      viewBox="0 0 200 200"
      width={size}
      height={size}
    />
  );
}

export const Avatar = memo(function AvatarView({avatarId, size}: AvatarProps) {
  return (
    <View style={{width: size, height: size}}>
      <Deferred>
        <AvatarDrawing avatarId={avatarId} size={size} />
      </Deferred>
    </View>
  );
});
