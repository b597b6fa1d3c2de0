import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerSchemaError } from '@/db/migrate';
import { completeChecklist } from '@/domain/checklist';
import { createEmptyHouseholdData } from '@/domain/defaults';
import { EMPTY_ITEM_FILTER } from '@/domain/itemFilter';
import { sortItems } from '@/domain/itemOrder';
import type { HouseholdData } from '@/domain/schemas';
import {
  replaceHouseholdData,
  selectHouseholdData,
  vacuumDatabase,
} from '@/repositories/backupRepository';

import type { Stores } from './createStores';
import type { StoreContext } from './storeContext';

/** Operations on the household's data as a whole. */
export interface DataState {
  status: 'loading' | 'ready' | 'failed' | 'newerVersion';
  /** Never rejects and never resets the database: a failure sets `status`. */
  loadData(): Promise<void>;
  readData(): Promise<HouseholdData>;
  restoreData(data: HouseholdData): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function createDataStore(
  { database, services }: StoreContext,
  stores: Omit<Stores, 'data'>,
): StoreApi<DataState> {
  function publishData({ members, boxes, items, checklist, settings }: HouseholdData): void {
    // A pending undo would bring back a record of the replaced data.
    stores.feedback.getState().dismissMessage();
    stores.itemFilter.setState(EMPTY_ITEM_FILTER);
    stores.members.setState({ members });
    stores.inventory.setState({ items, boxes });
    stores.checklist.setState({ entries: checklist });
    stores.settings.setState({ settings });
  }

  function replaceData(data: HouseholdData): Promise<void> {
    return database.runTask(async (connection) => {
      await replaceHouseholdData(connection, data);
      const checklist = completeChecklist(data.checklist);
      publishData({ ...data, items: sortItems(data.items), checklist });
    });
  }

  function readData(): Promise<HouseholdData> {
    return database.runTask((connection) =>
      selectHouseholdData(connection, stores.settings.getState().settings),
    );
  }

  return createStore((set) => ({
    status: 'loading',
    readData,

    async loadData() {
      try {
        publishData(await readData());
        set({ status: 'ready' });
      } catch (error) {
        set({ status: error instanceof NewerSchemaError ? 'newerVersion' : 'failed' });
      }
    },

    async restoreData(data) {
      // lastNotifiedDate describes this device, not the one that wrote the file.
      const { lastNotifiedDate } = stores.settings.getState().settings;
      await replaceData({
        ...data,
        settings: { ...data.settings, lastNotifiedDate, onboarded: true },
      });
      void stores.reminders.getState().requestPermission();
    },

    async deleteAllData() {
      // The database goes last, so that a failure leaves the data in place for another attempt.
      await services.fileTransfer.deleteCachedFiles();
      await services.notifier.dismissDelivered();
      await replaceData(createEmptyHouseholdData(services.getDeviceLocale().language));
      await stores.reminders.getState().syncReminders();
      await database.runTask(vacuumDatabase);
    },
  }));
}
