import {useState} from 'react';
import type {RoundItem} from '../types/round';

/** The step of the worked answer on show. It is 0 for each new `item`. */
export function useWorkedStep(item: RoundItem) {
  const [selection, setSelection] = useState({item, stepIndex: 0});
  return {
    stepIndex: selection.item === item ? selection.stepIndex : 0,
    selectStep: (stepIndex: number) => setSelection({item, stepIndex}),
  };
}
