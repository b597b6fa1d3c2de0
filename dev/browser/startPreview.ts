import type { Connection } from '@/db/connection';
import { combineDateAndTime, formatIsoDate, type IsoDate } from '@/domain/calendarDate';
import type { HouseholdData } from '@/domain/schemas';
import { getDeviceLocale } from '@/services/deviceLocale';
import type { Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { browserDateTimePicker } from './dateTimePicker';
import { mountDevPanel } from './devPanel';
import { browserFileTransfer, browserPrinter } from './files';
import { emulatePhone } from './phoneEmulation';
import { version } from '../../package.json';
import { generateHousehold } from '../data/generateHousehold';
import {
  createLongTextHousehold,
  createSampleHousehold,
  SAMPLE_DATE,
} from '../data/sampleHousehold';
import { seedDatabase } from '../data/seedDatabase';
import { createFakeCamera } from '../stand-ins/fakeCamera';
import { createFakeClock } from '../stand-ins/fakeClock';
import { createFakeNotifier } from '../stand-ins/fakeNotifier';
import { createFakeProductLookup } from '../stand-ins/fakeProductLookup';

const LARGE_ITEM_COUNT = 5000;

function createScenarioData(scenario: string, today: IsoDate): HouseholdData {
  if (scenario === 'large') return generateHousehold(LARGE_ITEM_COUNT, today);
  if (scenario === 'long-text') return createLongTextHousehold();
  const sample = createSampleHousehold();
  if (scenario === 'empty') return { ...sample, members: [], boxes: [], items: [] };
  if (scenario === 'no-household') return { ...sample, members: [] };
  return sample;
}

/** A scenario runs in memory, so it never overwrites the preview's own stored data. */
async function openScenarioDatabase(scenario: string, today: IsoDate): Promise<Connection> {
  if (scenario === 'database-error') throw new Error('Simulated failure to open the database');
  const connection = await openDatabaseAsync(':memory:');
  const data = createScenarioData(scenario, today);
  const settings = { ...data.settings, language: getDeviceLocale().language };
  await seedDatabase(connection, { ...data, settings });

  if (scenario === 'write-error') await connection.execAsync('PRAGMA query_only = ON');
  return connection;
}

/** Sets the page up from the URL's query parameters, and returns the services for a browser. */
export function startPreview(): Services {
  const parameters = new URLSearchParams(location.search);
  const scenario = parameters.get('scenario');
  const fixedDate = parameters.get('today') ?? (scenario === null ? null : SAMPLE_DATE);

  const clock = createFakeClock(
    fixedDate === null ? new Date() : combineDateAndTime(fixedDate, '08:00'),
  );
  const notifier = createFakeNotifier(clock);
  const productLookup = createFakeProductLookup();
  const barcodeCamera = createFakeCamera();
  notifier.permission.status = scenario === 'notifications-denied' ? 'blocked' : 'granted';
  productLookup.isOffline = scenario === 'offline';
  if (scenario === 'camera-denied') barcodeCamera.permission.promptResult = 'requestable';
  if (scenario === 'camera-blocked') barcodeCamera.permission.status = 'blocked';

  emulatePhone(Number(parameters.get('fontScale') ?? 1));
  mountDevPanel({ clock, notifier, productLookup });

  return {
    appVersion: version,
    openDatabase: () =>
      scenario === null
        ? openDatabaseAsync('tideover.db')
        : openScenarioDatabase(scenario, formatIsoDate(clock.getNow())),
    createId: randomUUID,
    getDeviceLocale,
    // Stands for the user granting both permissions in system settings and returning.
    async openSystemSettings() {
      notifier.permission.status = 'granted';
      barcodeCamera.permission.status = 'granted';
      clock.setNow(clock.getNow());
      document.dispatchEvent(new Event('visibilitychange'));
    },
    clock,
    productLookup,
    notifier,
    printer: browserPrinter,
    fileTransfer: browserFileTransfer,
    haptics: { playTap() {}, playSuccess() {} },
    barcodeCamera,
    dateTimePicker: browserDateTimePicker,
  };
}
