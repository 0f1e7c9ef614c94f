import {StyleSheet, View} from 'react-native';
import {COLORS} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useSafePadding} from '../../hooks/useSafePadding';
import {Backdrop} from '../art/backdrops/Backdrop';
import {Character} from '../art/cast/Character';
import {KeyframeView} from '../art/props/KeyframeView';
import {LockedBox} from '../art/props/LockedBox';
import {Card} from '../common/Card';
import {Typography} from '../common/Typography';
import {NextButton} from './NextButton';
import {createPopIn, FADE_IN} from './stage/entrances';

const TITLE_POP_IN = createPopIn(200);

interface ToBeContinuedCardProps {
  onClose(): void;
}

export function ToBeContinuedCard({onClose}: ToBeContinuedCardProps) {
  const {translate} = useMessages();
  const {width, height, scaleSize} = useMetrics();
  const safePadding = useSafePadding();
  const title = translate('scene.toBeContinued');
  const castHeight = Math.min(height * 0.52, width * 0.35);
  useAnnouncement(title);
  return (
    <KeyframeView
      testID="to-be-continued"
      animation={FADE_IN}
      style={styles.screen}>
      <Backdrop backdropId="valley" />
      <View style={[styles.content, safePadding]}>
        <View style={styles.titleArea}>
          <KeyframeView animation={TITLE_POP_IN}>
            <Card
              tone="panel"
              style={[
                styles.titleCard,
                {paddingHorizontal: scaleSize(28, 56)},
              ]}>
              <Typography
                role="heading"
                size={scaleSize(38, 80)}
                color={COLORS.goldLight}>
                {title}
              </Typography>
              <Typography color={COLORS.white}>
                {translate('scene.endOfPart')}
              </Typography>
            </Card>
          </KeyframeView>
        </View>
        {/* If this view were flattened, the box's zIndex would put it behind the backdrop. */}
        <View
          collapsable={false}
          style={[styles.cast, {marginBottom: height * 0.07}]}>
          <Character
            characterId="orestis"
            height={castHeight * 0.72}
            pose="think"
          />
          <Character
            characterId="danae"
            height={castHeight * 0.72}
            pose="wave"
          />
          <View style={styles.box}>
            <LockedBox width={castHeight * 0.85} />
          </View>
          <Character
            characterId="lumi"
            height={castHeight}
            pose="wave"
            facing="left"
          />
        </View>
      </View>
      <View
        style={[
          styles.next,
          {right: safePadding.paddingRight, bottom: safePadding.paddingBottom},
        ]}>
        <NextButton onPress={onClose} />
      </View>
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flex: 1, alignItems: 'center'},
  titleArea: {flex: 1, justifyContent: 'center'},
  titleCard: {alignItems: 'center', gap: 0},
  cast: {flexDirection: 'row', alignItems: 'flex-end'},
  // The box's glow lies behind the characters on both sides.
  box: {zIndex: -1},
  next: {position: 'absolute'},
});
