import {memo} from 'react';
import {TONES, type Tone} from '../../../../config/tokens';
import type {Relation} from '../../../../types/games/compare';
import {SpringButton} from '../../../common/SpringButton';
import {getToneStyle} from '../../../common/toneStyle';
import {RelationSign} from './RelationSign';

interface SignKeyProps {
  relation: Relation;
  label: string;
  size: number;
  tone: Tone;
  isSelected: boolean;
  isLocked: boolean;
  onSelect(relation: Relation): void;
}

export const SignKey = memo(function RelationKey({
  relation,
  label,
  size,
  tone,
  isSelected,
  isLocked,
  onSelect,
}: SignKeyProps) {
  const shape = {width: size, height: size, borderRadius: size / 2};
  return (
    <SpringButton
      activation="touchStart"
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={() => onSelect(relation)}
      style={[getToneStyle(tone), shape]}>
      <RelationSign
        relation={relation}
        size={size * 0.55}
        color={TONES[tone].text}
      />
    </SpringButton>
  );
});
