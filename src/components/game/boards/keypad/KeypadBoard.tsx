import {useMessages} from '../../../../hooks/useMessages';
import type {BoardProps} from '../../../../types/board';
import type {KeypadDraft, KeypadQuestion} from '../../../../types/games/keypad';
import {AnswerBox} from '../../AnswerBox';
import {Equation} from './Equation';
import {layOutEquation} from './equationLayout';
import {createEquationTerms, formatEntry} from './equationTerms';

export function KeypadBoard({
  question: {task},
  draft,
  marking,
  width,
  height,
  isLocked,
  onChangeDraft,
}: BoardProps<KeypadQuestion, KeypadDraft>) {
  const {language, translate} = useMessages();
  const terms = createEquationTerms(task, language, translate);
  const texts = draft.entries.map(entry => formatEntry(task, entry, language));
  const layout = layOutEquation(terms, texts, {width, height: height / 2});
  return (
    <Equation
      terms={terms}
      layout={layout}
      highlights={marking?.verdict === 'wrong' ? marking.highlights : []}
      renderBox={({id, index, digitCount}) => (
        <AnswerBox
          testID={`box-${id}`}
          label={translate(`keypad.boxes.${id}`)}
          text={texts[index]}
          state={index === draft.activeIndex ? 'active' : 'idle'}
          fontSize={layout.fontSize}
          digitCount={digitCount}
          onPress={
            isLocked
              ? undefined
              : () => onChangeDraft({...draft, activeIndex: index})
          }
        />
      )}
    />
  );
}
