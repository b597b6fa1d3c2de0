import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseFile, fillField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import sampleBackup from '../dev/data/sampleBackup.json';

const START_URL = '/?today=2027-01-11';
const SUPPLIES_URL = '/supplies?scenario=sample';

function getRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Backup JSON');
  return readFile(await (await download).path(), 'utf8');
}

async function dragLeft(page: Page, name: string, distance: number) {
  const { x, y } = await getCenter(getRow(page, name));
  await page.mouse.move(x + 80, y);
  await page.mouse.down();
  await page.mouse.move(x + 80 - distance, y, { steps: 12 });
  // Without a pause, the release velocity would count as distance.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test('a new household sees its days of supply, also after a restart', async ({ page }) => {
  await page.goto(START_URL);
  for (const name of [
    'I understand',
    'Continue',
    'Add adult',
    'Add adult',
    'Continue',
    'Add supplies',
  ]) {
    await pressButton(page, name);
  }
  for (const [query, suggestion, quantity] of [
    ['rice', /^Rice, white/, '11'],
    ['still', /^Still water/, '27'],
  ] as const) {
    await fillField(page, 'Name', query);
    await pressButton(page, suggestion);
    await page.keyboard.type(quantity);
    await pressButton(page, '+2 years');
    await pressButton(page, 'Save, add next');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
  }
  await pressButton(page, 'Close');
  await expect(page.getByText('Target reached')).toBeVisible();

  await page.goto(START_URL);

  await expect(page.getByRole('img', { name: '10 days of supply, target 10' })).toBeVisible();
});

test('6 × 500 g of pasta, best before 03/28, takes 11 taps and keystrokes', async ({ page }) => {
  await page.goto('/supplies?scenario=empty');
  const inputs = [
    () => pressButton(page, 'Add item'),
    () => page.locator(':focus[aria-label=Name]').press('p'),
    () => page.keyboard.press('a'),
    () => pressButton(page, /^Pasta, dry/),
    () => page.locator(':focus[aria-label=Quantity]').press('6', { delay: 50 }),
    () => page.getByRole('textbox', { name: 'Best before' }).click({ delay: 50 }),
    ...[...'0328'].map((key) => () => page.keyboard.press(key)),
    () => pressButton(page, 'Save'),
  ];

  for (const sendInput of inputs) {
    await sendInput();
    await page.waitForTimeout(100);
  }

  expect(inputs).toHaveLength(11);
  await expect(getRow(page, 'Pasta, dry')).toHaveAccessibleName(
    'Pasta, dry, 31 Mar 2028, 6 × 500 g',
  );
});

test('fast taps at one position stop at 0 and spare the next row', async ({ page }) => {
  await page.goto(SUPPLIES_URL);
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Use 1 of Crispbread' }));

  await page.mouse.click(x, y, { clickCount: 7, delay: 40 });

  await expect(page.getByText('Crispbread used up')).toBeVisible();
  await expect(getRow(page, 'Long-life milk')).toHaveAccessibleName(/ 6 × 1 l/);
});

test('the message does not move under a finger that keeps tapping near the bottom', async ({
  page,
}) => {
  await page.goto(SUPPLIES_URL);
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Use 1 of Peanut butter' }));

  for (const remainingCount of [2, 1]) {
    await page.mouse.click(x, y + 12);
    await expect(page.getByText(`Peanut butter: ${remainingCount} left`)).toBeVisible();
  }
});

test('the back button asks before it discards a changed form', async ({ page }) => {
  await page.goto(SUPPLIES_URL);
  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'Oats');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('a swipe deletes one row, and Undo brings it back', async ({ page }) => {
  await page.goto(SUPPLIES_URL);

  await dragLeft(page, 'Crispbread', 160);
  await expect(page.getByText('19 items')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getRow(page, 'Crispbread')).toBeInViewport({ ratio: 1 });
});

test('a short swipe deletes nothing', async ({ page }) => {
  await page.goto(SUPPLIES_URL);

  await dragLeft(page, 'Crispbread', 40);

  await expect(getRow(page, 'Crispbread')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('20 items')).toBeVisible();
});

test('a downloaded backup restores on a fresh install', async ({ page }) => {
  await page.goto('/settings?scenario=sample');
  const backup = await downloadBackup(page);

  await page.goto(START_URL);
  await chooseFile(page, 'Restore from a backup', backup);
  await pressButton(page, 'Replace');

  await expect(page.getByRole('img', { name: '7 days of supply, target 10' })).toBeVisible();
});

test("a number with 17 digits survives expo-sqlite's own SQLite build", async ({ page }) => {
  const items = sampleBackup.items.map((item, index) => ({
    ...item,
    weightGrams: 1000 / (index + 7),
  }));
  await page.goto('/settings?scenario=empty');
  await chooseFile(page, 'Restore JSON', JSON.stringify({ ...sampleBackup, items }));
  await pressButton(page, 'Replace');
  await page.getByText('Backup restored').waitFor();

  const backup = JSON.parse(await downloadBackup(page));

  expect(backup.items).toEqual(expect.arrayContaining(items));
});
