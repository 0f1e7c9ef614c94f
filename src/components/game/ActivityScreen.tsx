import {useAppSelector} from '../../hooks/useAppSelector';
import {selectRound} from '../../store/selectors';
import type {ScreenProps} from '../../types/navigation';
import {RoundView} from './RoundView';

export function ActivityScreen({navigation}: ScreenProps<'Activity'>) {
  const round = useAppSelector(selectRound);
  return (
    round && (
      <RoundView round={round} onFinish={() => navigation.replace('Results')} />
    )
  );
}
