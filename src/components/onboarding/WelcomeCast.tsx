import {StyleSheet, View} from 'react-native';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {useSpokenLine} from '../../hooks/useSpokenLine';
import {Character} from '../art/cast/Character';
import {Card} from '../common/Card';
import {Typography} from '../common/Typography';

interface WelcomeCastProps {
  isFirstLaunch: boolean;
}

export function WelcomeCast({isFirstLaunch}: WelcomeCastProps) {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  const {isSpeaking} = useSpokenLine(
    isFirstLaunch ? 'coach.firstLaunch' : null,
  );
  const height = scaleSize(150, 330);
  return (
    <View style={[styles.container, {gap: spacing}]}>
      <Card style={{maxWidth: scaleSize(270, 520)}}>
        <Typography
          testID={isFirstLaunch ? 'subtitle' : undefined}
          isBold
          align="center">
          {translate(isFirstLaunch ? 'coach.firstLaunch' : 'picker.title')}
        </Typography>
      </Card>
      <View style={styles.cast}>
        <Character characterId="danae" pose="wave" height={height * 0.78} />
        <View style={{marginHorizontal: -height * 0.1}}>
          <Character
            characterId="lumi"
            expression="happy"
            isSpeaking={isSpeaking}
            height={height}
          />
        </View>
        <Character characterId="orestis" pose="point" height={height * 0.78} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  cast: {flexDirection: 'row', alignItems: 'flex-end'},
});
