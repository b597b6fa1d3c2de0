import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase } from '@/db/database';
import { formatIsoDate, type IsoDate } from '@/domain/calendarDate';
import { EMPTY_ITEM_FILTER, type ItemFilter } from '@/domain/itemFilter';
import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/services';

import { createChecklistStore, type ChecklistState } from './checklistStore';
import { createCooldown, type Cooldown } from './cooldown';
import { createDataStore, type DataState } from './dataStore';
import { createFeedbackStore, type FeedbackState } from './feedbackStore';
import { createInventoryStore, type InventoryState } from './inventoryStore';
import { createMemberStore, type MemberState } from './memberStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export interface Stores {
  i18n: I18n;
  data: StoreApi<DataState>;
  members: StoreApi<MemberState>;
  inventory: StoreApi<InventoryState>;
  checklist: StoreApi<ChecklistState>;
  settings: StoreApi<SettingsState>;
  reminders: StoreApi<ReminderState>;
  feedback: StoreApi<FeedbackState>;
  /** The filter of the Supplies tab, which Overview and reminder taps also set. */
  itemFilter: StoreApi<ItemFilter>;
  calendar: StoreApi<{ today: IsoDate }>;
  /** Active just after a row is used up or hidden, when the next one has moved under the user's finger. */
  rowShiftCooldown: Cooldown;
}

const ROW_SHIFT_COOLDOWN_MS = 800;

export function createStores(services: Services): Stores {
  const context = { services, database: createDatabase(services.openDatabase) };
  const settings = createSettingsStore(context);
  const inventory = createInventoryStore(context);
  const i18n = createI18n(settings.getState().settings.language);

  const stores = {
    i18n,
    settings,
    inventory,
    members: createMemberStore(context),
    checklist: createChecklistStore(context),
    reminders: createReminderStore(context, { inventory, settings, i18n }),
    feedback: createFeedbackStore(),
    rowShiftCooldown: createCooldown(ROW_SHIFT_COOLDOWN_MS),
    itemFilter: createStore(() => EMPTY_ITEM_FILTER),
    calendar: createStore(() => ({ today: formatIsoDate(services.clock.getNow()) })),
  };
  return { ...stores, data: createDataStore(context, stores) };
}
