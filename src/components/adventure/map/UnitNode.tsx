import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import type {UnitProgress} from '../../../types/save';
import type {UnitId} from '../../../types/unit';
import {SpringButton} from '../../common/SpringButton';
import {Typography} from '../../common/Typography';
import {getStopFrame, type MapLayout} from './mapLayout';
import {NodeBadges} from './NodeBadges';
import {NodeDisc} from './NodeDisc';
import {NodePulse} from './NodePulse';
import {StopTitle} from './StopTitle';

const APPEARANCE_BY_STATE = {
  locked: {
    disc: {
      faceColor: COLORS.inkMuted,
      edgeColor: COLORS.skyIndigo,
      rimColor: COLORS.disabledBorder,
    },
    numberColor: COLORS.inkOnDarkMuted,
    titleTone: 'panel',
  },
  available: {
    disc: {faceColor: COLORS.goldLight, edgeColor: COLORS.gold},
    numberColor: COLORS.ink,
    titleTone: 'gold',
  },
  completed: {
    disc: {faceColor: COLORS.primary, edgeColor: COLORS.primaryDark},
    numberColor: COLORS.white,
    titleTone: 'paper',
  },
} as const;

interface UnitNodeProps {
  layout: MapLayout;
  unit: UnitProgress;
  isCurrent: boolean;
  /** When false, the node is only a labelled button. */
  isDrawn: boolean;
  onOpen(unitId: UnitId): void;
}

export const UnitNode = memo(function UnitNodeView({
  layout,
  unit: {unitId, state, stars},
  isCurrent,
  isDrawn,
  onOpen,
}: UnitNodeProps) {
  const {translate} = useMessages();
  const {nodeSize, titleSize} = layout;
  const {disc, numberColor, titleTone} = APPEARANCE_BY_STATE[state];
  const title = translate(`units.${unitId}`);
  const label = translate(`map.unit.${state}`, {
    number: unitId,
    title,
    stars: translate('common.stars', {count: stars}),
  });
  return (
    <SpringButton
      testID={`unit-${unitId}`}
      aria-label={label}
      disabled={state === 'locked'}
      onPress={() => onOpen(unitId)}
      style={[styles.node, getStopFrame(layout, unitId)]}>
      {isDrawn && (
        <>
          {isCurrent && <NodePulse size={nodeSize} />}
          <NodeDisc size={nodeSize} {...disc}>
            <Typography size={nodeSize * 0.42} color={numberColor}>
              {unitId}
            </Typography>
          </NodeDisc>
          <StopTitle title={title} size={titleSize} tone={titleTone} />
          <NodeBadges nodeSize={nodeSize} state={state} starCount={stars} />
        </>
      )}
    </SpringButton>
  );
});

const styles = StyleSheet.create({
  node: {position: 'absolute'},
});
