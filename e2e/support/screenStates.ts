import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { chooseFile, fillField, pressButton } from './actions';
import sampleBackup from '../../dev/data/sampleBackup.json';

interface ScreenState {
  name: string;
  url: string;
  /** The steps from `url` to the state. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
}

const BOX_ID = sampleBackup.boxes[0].id;
const ITEM_ID = sampleBackup.items[0].id;
const MEMBER_ID = sampleBackup.members[0].id;

async function fillPasta(page: Page, t: TFunction) {
  await fillField(page, t('common.name'), 'spag');
  await pressButton(page, /^(Pasta|Nudeln),/);
  await fillField(page, t('editor.quantity'), '6');
  await fillField(page, t('editor.bestBefore'), '03/28');
}

const FIRST_RUN_STATES: ScreenState[] = [
  { name: 'first-run-disclaimer', url: '/' },
  { name: 'first-run-language', url: '/first-run/language' },
  { name: 'first-run-household-empty', url: '/first-run/household' },
  {
    name: 'first-run-household',
    url: '/first-run/household',
    async prepare(page, t) {
      for (const type of ['adult', 'adult', 'child'] as const)
        await pressButton(page, t(`household.add.${type}`));
    },
  },
];

const OVERVIEW_STATES: ScreenState[] = [
  { name: 'overview', url: '/?scenario=sample' },
  { name: 'overview-empty', url: '/?scenario=empty' },
  { name: 'overview-no-household', url: '/?scenario=no-household' },
  {
    name: 'overview-no-supplies',
    url: '/household?scenario=empty',
    async prepare(page, t) {
      await pressButton(page, t('household.add.adult'));
      await pressButton(page, t('common.back'));
    },
  },
  {
    name: 'overview-target-reached',
    url: '/target?scenario=sample',
    async prepare(page, t) {
      await fillField(page, t('settings.targetDays.label'), '7');
      await pressButton(page, t('common.save'));
    },
  },
  { name: 'overview-long-text', url: '/?scenario=long-text' },
];

const SUPPLIES_STATES: ScreenState[] = [
  { name: 'supplies', url: '/supplies?scenario=sample' },
  { name: 'supplies-empty', url: '/supplies?scenario=empty' },
  { name: 'supplies-long-text', url: '/supplies?scenario=long-text' },
  {
    name: 'supplies-search',
    url: '/supplies?scenario=sample',
    prepare: (page, t) => fillField(page, t('supplies.search'), 'torch'),
  },
  {
    name: 'supplies-no-result',
    url: '/supplies?scenario=sample',
    prepare: (page, t) => fillField(page, t('supplies.search'), 'xyz'),
  },
  {
    name: 'supplies-expired',
    url: '/?scenario=sample',
    prepare: (page, t) => pressButton(page, t('overview.expiredNote', { count: 1 })),
  },
  {
    name: 'supplies-undo',
    url: '/supplies?scenario=sample',
    prepare: (page, t) => pressButton(page, t('item.useOneOf', { name: 'Tinned peaches' })),
  },
];

const EDITOR_URL = '/item-editor?scenario=sample';
const EDITOR_STATES: ScreenState[] = [
  {
    name: 'editor-suggestions',
    url: EDITOR_URL,
    prepare: (page, t) => fillField(page, t('common.name'), 'Ri'),
  },
  { name: 'editor-food', url: EDITOR_URL, prepare: fillPasta },
  {
    name: 'editor-errors',
    url: `${EDITOR_URL}&category=water`,
    prepare: (page, t) => pressButton(page, t('common.save')),
  },
  {
    name: 'editor-existing',
    url: `${EDITOR_URL}&itemId=${ITEM_ID}`,
    prepare: (page, t) => pressButton(page, new RegExp(`^${t('editor.moreDetails')}`)),
  },
  {
    name: 'editor-box-choice',
    url: EDITOR_URL,
    prepare: (page, t) => pressButton(page, `${t('boxes.box')}: ${t('boxes.unassigned')}`),
  },
  {
    name: 'editor-date-picker',
    url: EDITOR_URL,
    prepare: (page, t) => pressButton(page, t('editor.pickDate')),
  },
  {
    name: 'editor-failed-save',
    url: '/item-editor?scenario=write-error',
    async prepare(page, t) {
      await fillPasta(page, t);
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'editor-discard',
    url: '/supplies?scenario=sample',
    async prepare(page, t) {
      await pressButton(page, t('item.add'));
      await fillPasta(page, t);
      await pressButton(page, t('common.close'));
    },
  },
];

const SCANNER_URL = `${EDITOR_URL}&mode=scan`;
const SCANNER_STATES: ScreenState[] = [
  { name: 'scanner', url: SCANNER_URL },
  {
    name: 'scanner-looking-up',
    url: SCANNER_URL,
    prepare: (page) => pressButton(page, 'Scan slow barcode'),
  },
  {
    name: 'scanner-found',
    url: SCANNER_URL,
    prepare: (page) => pressButton(page, 'Scan known barcode'),
  },
  {
    name: 'scanner-water',
    url: SCANNER_URL,
    prepare: (page) => pressButton(page, 'Scan water barcode'),
  },
  {
    name: 'scanner-not-found',
    url: SCANNER_URL,
    prepare: (page) => pressButton(page, 'Scan unknown barcode'),
  },
  {
    name: 'scanner-unavailable',
    url: SCANNER_URL,
    prepare: (page) => pressButton(page, 'Simulate camera error'),
  },
  { name: 'scanner-denied', url: '/item-editor?scenario=camera-denied&mode=scan' },
  { name: 'scanner-blocked', url: '/item-editor?scenario=camera-blocked&mode=scan' },
];

const BOX_STATES: ScreenState[] = [
  { name: 'boxes', url: '/boxes?scenario=sample' },
  { name: 'boxes-empty', url: '/boxes?scenario=empty' },
  { name: 'boxes-long-text', url: '/boxes?scenario=long-text' },
  { name: 'box', url: `/box?scenario=sample&boxId=${BOX_ID}` },
  { name: 'box-long-text', url: `/box?scenario=long-text&boxId=${BOX_ID}` },
  { name: 'box-unassigned-empty', url: '/box?scenario=empty' },
  { name: 'box-editor', url: `/box-editor?scenario=sample&boxId=${BOX_ID}` },
  {
    name: 'box-delete',
    url: `/box-editor?scenario=long-text&boxId=${BOX_ID}`,
    prepare: (page, t) => pressButton(page, t('boxes.delete')),
  },
];

const CHECKLIST_STATES: ScreenState[] = [
  {
    name: 'checklist',
    url: '/checklist?scenario=sample',
    prepare: (page) => page.getByRole('checkbox').first().click(),
  },
  { name: 'checklist-no-household', url: '/checklist?scenario=empty' },
  {
    name: 'checklist-hidden-long-text',
    url: '/checklist?scenario=long-text',
    async prepare(page, t) {
      await pressButton(
        page,
        t('checklist.hideEntry', { label: t('checklistEntries.firstAidKit.label') }),
      );
      await page.getByRole('switch').click();
    },
  },
  { name: 'checklist-entry', url: '/checklist-entry?scenario=sample&section=tools' },
];

const SETTINGS_URL = '/settings?scenario=sample';
const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', url: '/settings?scenario=notifications-denied' },
  {
    name: 'settings-language',
    url: SETTINGS_URL,
    prepare: (page, t) => pressButton(page, new RegExp(`^${t('settings.language')}`)),
  },
  {
    name: 'settings-restore',
    url: SETTINGS_URL,
    prepare: (page, t) => chooseFile(page, t('settings.restore'), JSON.stringify(sampleBackup)),
  },
  {
    name: 'settings-restore-invalid',
    url: SETTINGS_URL,
    prepare: (page, t) => chooseFile(page, t('settings.restore'), 'Shopping list'),
  },
  { name: 'household', url: '/household?scenario=long-text' },
  { name: 'member-editor', url: `/member-editor?scenario=sample&memberId=${MEMBER_ID}` },
  { name: 'target', url: '/target?scenario=sample' },
  { name: 'warning-window', url: '/warning-window?scenario=sample' },
  { name: 'about', url: '/about?scenario=sample' },
  { name: 'not-found', url: '/unknown?scenario=sample' },
  { name: 'database-error', url: '/?scenario=database-error' },
];

export const SCREEN_STATES = [
  ...FIRST_RUN_STATES,
  ...OVERVIEW_STATES,
  ...SUPPLIES_STATES,
  ...EDITOR_STATES,
  ...SCANNER_STATES,
  ...BOX_STATES,
  ...CHECKLIST_STATES,
  ...SETTINGS_STATES,
];

const SETTLE_DELAY_MS = 800;

export async function openScreenState(page: Page, state: ScreenState, t: TFunction, fontScale = 1) {
  await page.goto(`${state.url}${state.url.includes('?') ? '&' : '?'}fontScale=${fontScale}`);
  await page.getByRole('button').first().waitFor();
  await state.prepare?.(page, t);
  await page.mouse.move(0, 0);
  // Lets animations and the first reminder sync finish.
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
