import isEqual from 'fast-deep-equal';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BORDER_WIDTH, COLORS, RADII} from '../../../../config/tokens';
import {Typography} from '../../../common/Typography';
import {
  FRACTION_BAR_RATIO,
  FRACTION_PADDING_RATIO,
  getTermFontSize,
  TERM_GAP_RATIO,
  TERM_PADDING_RATIO,
  type EquationLayout,
} from './equationLayout';
import {
  EQUALS_TERM,
  type BoxTerm,
  type EquationTerms,
  type Term,
  type TextTerm,
} from './terms';

/** The distance from the middle of a line to its baseline, as a ratio to the font size. */
const BASELINE_RATIO = 0.37;

interface TermTextProps {
  term: TextTerm;
  fontSize: number;
  isHighlighted: boolean;
}

const TermText = memo(function PrintedTerm({
  term,
  fontSize,
  isHighlighted,
}: TermTextProps) {
  const size = getTermFontSize(term, fontSize);
  // Terms are centred on the line, so a unit is lowered to the digits' baseline.
  const top = term.type === 'unit' ? (fontSize - size) * BASELINE_RATIO : 0;
  return (
    <View style={{top, paddingHorizontal: size * TERM_PADDING_RATIO}}>
      {isHighlighted && <View testID="highlight" style={styles.highlight} />}
      <Typography
        size={size}
        align="center"
        color={term.type === 'symbol' ? COLORS.ink : COLORS.inkMuted}>
        {term.text}
      </Typography>
    </View>
  );
}, isEqual);

interface EquationProps {
  terms: EquationTerms;
  layout: EquationLayout;
  /** The ids of the terms that a hint points at. */
  highlights: string[];
  renderBox(term: BoxTerm): ReactNode;
}

export function Equation({
  terms,
  layout,
  highlights,
  renderBox,
}: EquationProps) {
  const {fontSize, isWrapped, height} = layout;
  const columnGap = fontSize * TERM_GAP_RATIO;

  function renderTerm(term: Term, index: number) {
    if (term.type === 'box') {
      return <View key={index}>{renderBox(term)}</View>;
    }
    if (term.type === 'fraction') {
      const thickness = fontSize * FRACTION_BAR_RATIO;
      const padding = fontSize * FRACTION_PADDING_RATIO;
      return (
        <View
          key={index}
          style={[
            styles.centered,
            {gap: thickness, paddingHorizontal: padding},
          ]}>
          {renderTerm(term.numerator, 0)}
          <View
            style={[
              styles.bar,
              {height: thickness, marginHorizontal: -padding / 2},
            ]}
          />
          {renderTerm(term.denominator, 1)}
        </View>
      );
    }
    const isHighlighted = term.id !== undefined && highlights.includes(term.id);
    return (
      <TermText
        key={index}
        term={term}
        fontSize={fontSize}
        isHighlighted={isHighlighted}
      />
    );
  }

  return (
    <View
      style={[styles.centered, !isWrapped && styles.line, {columnGap, height}]}>
      <View style={[styles.line, {columnGap}]}>
        {terms.task.map(renderTerm)}
      </View>
      <View style={[styles.line, {columnGap}]}>
        {[EQUALS_TERM, ...terms.answer].map(renderTerm)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignSelf: 'stretch', borderRadius: 4, backgroundColor: COLORS.ink},
  centered: {alignItems: 'center', justifyContent: 'center'},
  line: {flexDirection: 'row', alignItems: 'center'},
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    right: -1,
    backgroundColor: COLORS.goldTint,
    borderColor: COLORS.gold,
    borderBottomWidth: BORDER_WIDTH,
    borderRadius: RADII.small / 2,
  },
});
