import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { SCENARIOS } from './support/scenarios';
import { expect, test } from './support/staffFixtures';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Between them, these states show the dark scheme's surfaces, badges, alerts and buttons. */
const DARK_SCHEME_STATES = [
  'session/invalid',
  'review/reject',
  'review/calendar-after-failure',
  'orders/dispatch',
  'orders/failed-refund',
  'patients/conversation',
  'empty/load-error',
];

// axe would measure contrast in the middle of a transition.
const NO_TRANSITIONS_CSS = '* { transition: none !important; }';
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** The dark scheme changes only colors, so it gets only the contrast rule. */
async function listViolations(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await page.locator(`[data-mantine-color-scheme="${colorScheme}"]`).waitFor();
  const ruleIds = colorScheme === 'dark' ? ['color-contrast'] : undefined;
  return page.evaluate(async runOnly => {
    const { violations } = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, ruleIds);
}

for (const [scenarioName, visitStates] of Object.entries(SCENARIOS)) {
  test(`axe reports no violation in the ${scenarioName} states`, async ({
    page,
  }) => {
    test.slow();
    await page.addInitScript(axe.source);

    await visitStates(page, async stateName => {
      await page.addStyleTag({ content: NO_TRANSITIONS_CSS });
      const darkViolations = DARK_SCHEME_STATES.includes(
        `${scenarioName}/${stateName}`,
      )
        ? await listViolations(page, 'dark')
        : [];
      const lightViolations = await listViolations(page, 'light');

      expect
        .soft([...lightViolations, ...darkViolations], stateName)
        .toEqual([]);
    });
  });
}
