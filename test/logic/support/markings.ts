import type {Marking} from '../../../src/types/marking';

export function computeShare<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / items.length;
}

export function listMistakeIds(marking: Marking): string[] {
  return marking.verdict === 'wrong' ? marking.mistakeIds : [];
}

export function filterWrongMarkings(markings: Marking[]): Marking[] {
  return markings.filter(marking => marking.verdict === 'wrong');
}

/** The share of the wrong markings that name `mistakeId`; NaN if none is wrong. */
export function computeRecall(markings: Marking[], mistakeId: string): number {
  return computeShare(filterWrongMarkings(markings), marking =>
    listMistakeIds(marking).includes(mistakeId),
  );
}

/** The share of the wrong markings that name any mistake; NaN if none is wrong. */
export function computeDiagnosisRate(markings: Marking[]): number {
  return computeShare(
    filterWrongMarkings(markings),
    marking => listMistakeIds(marking).length > 0,
  );
}
