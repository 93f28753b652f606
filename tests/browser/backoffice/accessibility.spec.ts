import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { SCENARIOS } from './support/scenarios';

// axe would measure contrast in the middle of a dialog's fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function listViolations(builder: AxeBuilder): Promise<string[]> {
  // The default mode opens a second tab for each run, to support iframes.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const [scenarioName, visitStates] of Object.entries(SCENARIOS)) {
  test(`axe reports no violation in the ${scenarioName} states`, async ({
    page,
  }) => {
    test.slow();
    await visitStates(page, async stateName => {
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.locator('[data-mantine-color-scheme="dark"]').waitFor();
      const darkViolations = await listViolations(
        new AxeBuilder({ page }).withRules('color-contrast'),
      );
      await page.emulateMedia({ colorScheme: 'light' });
      await page.locator('[data-mantine-color-scheme="light"]').waitFor();
      const lightViolations = await listViolations(new AxeBuilder({ page }));

      expect
        .soft([...lightViolations, ...darkViolations], stateName)
        .toEqual([]);
    });
  });
}
