import {StyleSheet} from 'react-native';
import {COLORS} from '../../../config/tokens';
import {useMessages} from '../../../hooks/useMessages';
import {Icon} from '../../common/Icon';
import {SpringButton} from '../../common/SpringButton';
import {getStopFrame, type MapLayout} from './mapLayout';
import {NodeDisc} from './NodeDisc';
import {NodePulse} from './NodePulse';
import {StopTitle} from './StopTitle';

interface FinaleNodeProps {
  layout: MapLayout;
  onOpen(): void;
}

export function FinaleNode({layout, onOpen}: FinaleNodeProps) {
  const {translate} = useMessages();
  const {nodeSize, titleSize} = layout;
  return (
    <SpringButton
      testID="finale-open"
      onPress={onOpen}
      style={[styles.node, getStopFrame(layout, 'finale')]}>
      <NodePulse size={nodeSize} />
      <NodeDisc
        size={nodeSize}
        faceColor={COLORS.pink}
        edgeColor={COLORS.pinkDark}>
        <Icon
          name="play"
          size={nodeSize * 0.55}
          color={COLORS.white}
          fill={COLORS.white}
        />
      </NodeDisc>
      <StopTitle title={translate('map.finale')} size={titleSize} tone="pink" />
    </SpringButton>
  );
}

const styles = StyleSheet.create({
  node: {position: 'absolute'},
});
