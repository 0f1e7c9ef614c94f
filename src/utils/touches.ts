/** Returns undefined if the touch with `touchId` did not change in `event`. */
export function findChangedTouch<Touch extends {id: number}>(
  event: {changedTouches: Touch[]},
  touchId: number,
): Touch | undefined {
  'worklet';
  return event.changedTouches.find(({id}) => id === touchId);
}
