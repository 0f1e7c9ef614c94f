import type {ViewStyle} from 'react-native';
import {selectSettings} from '../store/selectors';
import {useAppSelector} from './useAppSelector';

/** The style of a row whose last child is on the side of the child's writing hand. */
export function useHandedRowStyle(): ViewStyle {
  const keypadHand = useAppSelector(state => selectSettings(state).keypadHand);
  return {flexDirection: keypadHand === 'left' ? 'row-reverse' : 'row'};
}
