import {memo} from 'react';
import type {ChoiceQuestion} from '../../../../types/games/choice';
import type {Size} from '../../../../types/geometry';
import {JumpsPicture} from '../../pictures/JumpsPicture';
import {PicturePanel} from '../../pictures/PicturePanel';

interface DivisionJumpsProps extends Size {
  question: ChoiceQuestion;
  jumpCount: number;
}

export const DivisionJumps = memo(function DivisionJumpsPanel({
  question: {dividend, divisor},
  jumpCount,
  ...panelSize
}: DivisionJumpsProps) {
  return (
    <PicturePanel
      {...panelSize}
      renderPicture={size => (
        <JumpsPicture
          target={dividend}
          jumpSize={divisor}
          jumpCount={jumpCount}
          {...size}
        />
      )}
    />
  );
});
