import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { tour } from './tour';

test.describe.configure({ timeout: 600_000 });

test('axe finds nothing serious on any screen, light or dark', async ({ app, page }) => {
  const found = [];
  for await (const screen of tour(app)) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await app.settle();
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      found.push(
        ...serious.map(({ id, nodes }) => `${screen}, ${colorScheme}: ${id} at ${nodes[0].html}`),
      );
    }
  }
  expect(found).toEqual([]);
});
