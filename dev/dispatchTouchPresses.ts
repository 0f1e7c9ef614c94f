import type {Point} from '../src/types/geometry';
import {getDistance} from '../src/utils/vectors';

const PRESSABLE_SELECTOR = ['button', 'radio', 'checkbox', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .join();

/** In pixels, as in Chromium's own tap detection. */
const MAX_TAP_DISTANCE = 15;

/** `changedTouches` also lists touches on other targets. */
function getTargetPosition({changedTouches, target}: TouchEvent): Point {
  const touch = Array.from(changedTouches).find(
    other => other.target === target,
  )!;
  return {x: touch.clientX, y: touch.clientY};
}

/**
 * On a phone, `onPress` receives the touch that ends a tap. react-native-web
 * instead waits for the mouse events that a browser emulates, whose click has no
 * `touches` and would repeat a key. This replaces them with one click that has.
 */
export function dispatchTouchPresses() {
  const startByTarget = new WeakMap<EventTarget, Point>();

  function handleTouchStart(event: TouchEvent) {
    startByTarget.set(event.target!, getTargetPosition(event));
  }

  function handleTouchEnd(event: TouchEvent) {
    const target = event.target as Element;
    const pressable = target.closest(PRESSABLE_SELECTOR);
    // The end of a scroll is not cancelable.
    if (!pressable || !event.cancelable) {
      return;
    }
    event.preventDefault();
    const end = getTargetPosition(event);
    if (getDistance(startByTarget.get(target)!, end) <= MAX_TAP_DISTANCE) {
      const click = new MouseEvent('click', {
        bubbles: true,
        clientX: end.x,
        clientY: end.y,
      });
      pressable.dispatchEvent(Object.assign(click, {touches: event.touches}));
    }
  }

  // In the capture phase, because a disabled Pressable stops the event.
  addEventListener('touchstart', handleTouchStart, {capture: true});
  addEventListener('touchend', handleTouchEnd);
}
