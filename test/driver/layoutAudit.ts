import type {Page} from 'playwright-core';

// Passed as text: TypeScript runners inject helpers into functions, which the page lacks.
const AUDIT_SOURCE = `(() => {
  const TOLERANCE = 1.5;
  const defects = [];
  const describe = element =>
    element.getAttribute('data-testid') || element.getAttribute('aria-label') || element.textContent.slice(0, 40);

  function isClipped(element) {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const {overflowX, overflowY} = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX + overflowY)) return false;
      if (overflowX === 'visible') continue;
      const bounds = parent.getBoundingClientRect();
      const overhang = Math.max(bounds.left - box.left, box.right - bounds.right, bounds.top - box.top, box.bottom - bounds.bottom);
      if (overhang > TOLERANCE) return true;
    }
    return false;
  }

  function listSplitWords(element) {
    // A child's name has a line limit instead, because it can be one word of any width.
    if (getComputedStyle(element).webkitLineClamp !== 'none') return [];
    return [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node => [...node.data.matchAll(/[\\p{L}\\d/]+/gu)].filter(({0: word, index}) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({top}) => top)).size > 1;
      }))
      .map(([word]) => word);
  }

  for (const element of document.querySelectorAll('#root *')) {
    const isTarget = element.matches('button, input, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab], [role=slider]') && !element.matches('[aria-disabled=true]');
    const hasText = [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE && node.data.trim());
    if (!(isTarget || hasText) || !element.checkVisibility()) continue;
    if (isTarget && Math.min(element.offsetWidth, element.offsetHeight) < 44) {
      defects.push('Target under 44 pt: ' + describe(element));
    }
    if (isClipped(element)) defects.push('Clipped: ' + describe(element));
    defects.push(...listSplitWords(element).map(word => 'Split across lines: ' + word));
  }
  return defects;
})()`;

/** Lists clipped text, words split across lines, clipped controls and targets under 44 pt on the screen in front. */
export function listLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate(AUDIT_SOURCE);
}
