import type { Locator, Page } from '@playwright/test';
import { getLocalDate } from '@sorrel/domain';
import { generateDailyWeighIns } from '../support/testWeighIns';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/preview';
import {
  addLastMonthPhoto,
  deleteOpenPhoto,
  openProgress,
} from './support/progress';

const MOVE_COUNT = 10;

test.use({ hasTouch: true });

/** Drags a finger from the center of `target`. Playwright's own API only taps. */
async function dragFinger(
  page: Page,
  target: Locator,
  deltaX: number,
  deltaY: number,
) {
  const center = await target.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [center],
  });
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    const x = center.x + (deltaX * index) / MOVE_COUNT;
    const y = center.y + (deltaY * index) / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test.describe('weight chart', () => {
  let chart: Locator;

  test.beforeEach(async ({ page }) => {
    await openProgress(
      page,
      generateDailyWeighIns(7, getLocalDate(Date.now())),
    );
    chart = page.getByRole('slider', { name: /^Weight chart, 7 weigh-ins/ });
  });

  test('selects the nearest point on a tap', async () => {
    await chart.tap();

    await expect(chart).toHaveAttribute('aria-valuenow', '3');
  });

  test('follows a horizontal drag', async ({ page }) => {
    await dragFinger(page, chart, -150, 0);

    await expect(chart).toHaveAttribute('aria-valuenow', '0');
  });

  test('leaves a vertical drag to the scroll view', async ({ page }) => {
    await dragFinger(page, chart, 0, -150);

    await expect(page.getByText('Weight · today')).not.toBeInViewport();
    await expect(chart).toHaveAttribute('aria-valuenow', '6');
  });
});

test.describe('three photos', () => {
  test.beforeEach(async ({ page }) => {
    await openProgress(page);
    for (const dayOfMonth of [2, 12, 24]) {
      await addLastMonthPhoto(page, dayOfMonth);
    }
  });

  test('swipes from the opened photo to an older one', async ({ page }) => {
    await clickButton(page, /^Photo from 12 /);
    const photo = page.getByRole('img', { name: /^Photo from 12 / });
    await expect(photo).toBeInViewport({ ratio: 0.9 });

    await dragFinger(page, photo, -300, 0);

    await expect(page.getByText('3 of 3')).toBeVisible();
  });

  test('compares the oldest photo with a chosen one', async ({ page }) => {
    await clickButton(page, 'Compare');
    await expect(page.getByText('22 days apart')).toBeVisible();

    await clickButton(page, /^Photo from 12 /);

    await expect(page.getByText('10 days apart')).toBeVisible();
  });
});

test('deletes a photo whose file is missing', async ({ page }) => {
  const fakes = await openProgress(page);
  await fakes.evaluate(({ photoStore }) => {
    photoStore.savePhoto = () => Promise.resolve();
  });
  await addLastMonthPhoto(page, 2);
  await clickButton(page, /^Photo from 2 /);
  await page.getByText("We couldn't find this photo").waitFor();

  await deleteOpenPhoto(page);

  await expect(page.getByText('A photo now and then')).toBeVisible();
});
