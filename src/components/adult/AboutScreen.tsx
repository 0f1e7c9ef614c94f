import {ScrollView, StyleSheet, View} from 'react-native';
import {useMessages} from '../../hooks/useMessages';
import {useMetrics} from '../../hooks/useMetrics';
import {Logo} from '../art/Logo';
import {Card} from '../common/Card';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {Columns} from './Columns';
import {Section} from './Section';

const TOPIC_COLUMNS = [
  ['privacy', 'storage', 'content'],
  ['voices', 'art', 'licences'],
] as const;

export function AboutScreen() {
  const {translate} = useMessages();
  const {scaleSize, spacing} = useMetrics();
  return (
    <Screen testID="screen-about" backdropId="menu">
      <ScreenHeader title={translate('about.title')} />
      <ScrollView tabIndex={0} contentContainerStyle={{gap: spacing}}>
        <View style={styles.logo}>
          <Logo height={scaleSize(56, 140)} />
        </View>
        <Columns>
          {TOPIC_COLUMNS.map(topics => (
            <Card key={topics[0]} style={styles.card}>
              {topics.map(topic => (
                <Section
                  key={topic}
                  title={translate(`about.${topic}.title`)}
                  description={translate(`about.${topic}.text`)}
                />
              ))}
            </Card>
          ))}
        </Columns>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: {alignItems: 'center'},
  card: {flexGrow: 1},
});
