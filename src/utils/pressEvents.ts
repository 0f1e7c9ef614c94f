/** False for a press by mouse, keyboard or screen reader. */
export function isTouchPress({nativeEvent}: {nativeEvent?: object}): boolean {
  return nativeEvent !== undefined && 'touches' in nativeEvent;
}
