import type {Page} from 'playwright-core';

// Browsers have no font scale, so this applies one as React Native does, from each Text's props.
const FONT_SCALE_SOURCE = `fontScale => {
  const scaledSizeByElement = new WeakMap();
  function findTextProps(element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    for (let depth = 0; fiber && depth < 8; depth++, fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
    }
  }
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[style*="font-size"]')) {
      if (scaledSizeByElement.get(element) === element.style.fontSize) continue;
      const props = findTextProps(element);
      if (props && props.allowFontScaling !== false) {
        const scale = Math.min(fontScale, props.maxFontSizeMultiplier);
        for (const name of ['fontSize', 'lineHeight']) {
          element.style[name] = parseFloat(element.style[name]) * scale + 'px';
        }
      }
      scaledSizeByElement.set(element, element.style.fontSize);
    }
  }).observe(document, {subtree: true, childList: true, attributeFilter: ['style']});
}`;

/** Call before the app loads. */
export function emulateFontScale(page: Page, fontScale: number) {
  return page.addInitScript(`(${FONT_SCALE_SOURCE})(${fontScale})`);
}

/** The insets of a notched phone in landscape. */
export const NOTCH_INSETS = {top: 0, left: 47, right: 47, bottom: 21};

export async function emulateNotch(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: NOTCH_INSETS,
  });
}
