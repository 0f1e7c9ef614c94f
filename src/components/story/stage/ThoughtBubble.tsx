import type {Rectangle} from '../../../types/geometry';
import type {ThoughtId} from '../../../types/story';
import {KeyframeView} from '../../art/props/KeyframeView';
import {Thought} from '../../art/props/Thought';
import {getFrameStyle} from '../../common/frameStyle';
import {createPopIn} from './entrances';

/** The picture lands with the joke, which is at the end of the line. */
const POP_IN = createPopIn(1500);

interface ThoughtBubbleProps {
  thoughtId: ThoughtId;
  speakerFrame: Rectangle;
}

export function ThoughtBubble({thoughtId, speakerFrame}: ThoughtBubbleProps) {
  const size = speakerFrame.height * 0.52;
  const frame = {
    x: speakerFrame.x + speakerFrame.width * 0.38,
    y: speakerFrame.y - size * 0.94,
    width: size,
    height: size,
  };
  return (
    <KeyframeView animation={POP_IN} style={getFrameStyle(frame)}>
      <Thought thoughtId={thoughtId} size={size} />
    </KeyframeView>
  );
}
