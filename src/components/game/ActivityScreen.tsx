import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks/useAppSelector';
import {selectRoundProgress} from '../../store/selectors';
import type {ScreenProps} from '../../types/navigation';
import {RoundView} from './RoundView';

export function ActivityScreen({navigation}: ScreenProps<'Activity'>) {
  const round = useAppSelector(selectRoundProgress, shallowEqual);
  return (
    round && (
      <RoundView round={round} onFinish={() => navigation.replace('Results')} />
    )
  );
}
