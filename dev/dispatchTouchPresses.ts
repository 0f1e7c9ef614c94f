const PRESSABLE_SELECTOR = ['button', 'radio', 'checkbox', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .join();

/** In pixels, as in Chromium's own tap detection. */
const MAX_TAP_DISTANCE = 15;

function isTap(start: Touch, end: Touch): boolean {
  return (
    Math.hypot(end.clientX - start.clientX, end.clientY - start.clientY) <=
    MAX_TAP_DISTANCE
  );
}

/**
 * On a phone, `onPress` receives the touch that ends a tap. react-native-web
 * instead waits for the mouse events that a browser emulates, whose click has no
 * `touches` and would repeat a key. This replaces them with one click that has.
 */
export function dispatchTouchPresses() {
  const startTouchById = new Map<number, Touch>();

  function handleTouchStart({changedTouches}: TouchEvent) {
    for (const touch of Array.from(changedTouches)) {
      startTouchById.set(touch.identifier, touch);
    }
  }

  function handleTouchEnd(event: TouchEvent) {
    const pressable = (event.target as Element).closest(PRESSABLE_SELECTOR);
    // The end of a scroll is not cancelable.
    if (!pressable || !event.cancelable) {
      return;
    }
    event.preventDefault();
    const [touch] = Array.from(event.changedTouches);
    if (isTap(startTouchById.get(touch.identifier)!, touch)) {
      const {clientX, clientY} = touch;
      const click = new MouseEvent('click', {bubbles: true, clientX, clientY});
      pressable.dispatchEvent(Object.assign(click, {touches: event.touches}));
    }
  }

  addEventListener('touchstart', handleTouchStart);
  addEventListener('touchend', handleTouchEnd);
}
