import fc from 'fast-check';
import * as v from 'valibot';
import {createSlotDraft, moveCard} from '../../../src/engine/slots';
import {slotDraftSchema} from '../../../src/storage/games/slotDraftSchema';
import {createZone, findZoneIndex} from '../../../src/utils/zones';

describe('moveCard', () => {
  test('a card from the tray sends the occupant back to the tray', () => {
    expect(moveCard([2, null], 4, 0)).toEqual([4, null]);
  });

  test('a card from a slot swaps with the occupant', () => {
    expect(moveCard([2, 4], 4, 0)).toEqual([4, 2]);
  });

  test('a card moved to no slot returns to the tray', () => {
    expect(moveCard([2, 4], 4, null)).toEqual([2, null]);
  });

  test('no sequence of moves puts a card in two slots', () => {
    const moveArbitrary = fc.tuple(fc.nat(4), fc.option(fc.nat(3)));
    fc.assert(
      fc.property(fc.array(moveArbitrary), moves => {
        const cards = moves
          .reduce(
            (slots, [cardIndex, slotIndex]) =>
              moveCard(slots, cardIndex, slotIndex),
            createSlotDraft(4).slots,
          )
          .filter(cardIndex => cardIndex !== null);
        expect(new Set(cards).size).toBe(cards.length);
      }),
      {seed: 1},
    );
  });
});

test('a stored draft with one card in two slots is rejected', () => {
  expect(v.is(slotDraftSchema, {slots: [1, 1, null, null]})).toBe(false);
});

describe('drop zones', () => {
  const zones = [0, 60].map(x =>
    createZone({x, y: 0}, {width: 100, height: 100}),
  );
  const findZoneAt = (x: number) => findZoneIndex(zones, {x, y: 0});

  test('of two overlapping zones the nearer one wins', () => {
    expect([findZoneAt(25), findZoneAt(35)]).toEqual([0, 1]);
  });

  test('a point outside every zone finds none', () => {
    expect(findZoneAt(111)).toBeNull();
  });
});
