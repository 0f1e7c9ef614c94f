import axe from 'axe-core';
import type {Page} from 'playwright-core';

export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  if (!(await page.evaluate('Boolean(window.axe)'))) {
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate(
    'axe.run({resultTypes: ["violations"]})',
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}
