import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** While `onBack` is set, it runs in place of going back, by Android's Back button or by goBack. */
export function useBackInterceptor(onBack: (() => void) | null) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (onBack && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onBack();
        }
      }),
    [navigation, onBack],
  );
}
