import Svg, {Path} from 'react-native-svg';
import type {Relation} from '../../../../types/games/compare';

const SIGN_PATHS: Record<Relation, string> = {
  '<': 'M18 5L5 12l13 7',
  '=': 'M5 8.5h14M5 15.5h14',
  '>': 'M6 5l13 7l-13 7',
};

export const RELATION_LABEL_KEYS = {
  '<': 'compare.relations.less',
  '=': 'compare.relations.equal',
  '>': 'compare.relations.greater',
} as const;

interface RelationSignProps {
  relation: Relation;
  size: number;
  color: string;
}

export function RelationSign({relation, size, color}: RelationSignProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={SIGN_PATHS[relation]}
        fill="none"
        stroke={color}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
