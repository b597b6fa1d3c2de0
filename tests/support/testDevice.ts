import { combineDateAndTime } from '@/domain/calendarDate';
import type { HouseholdData } from '@/domain/schemas';
import { selectHouseholdData } from '@/repositories/backupRepository';
import type { DeviceLocale } from '@/services/deviceLocale';

import { createId, createSettings, TODAY } from './factories';
import { createTestDatabase } from './testDatabase';
import { seedDatabase } from '../../dev/data/seedDatabase';
import { createFakeClock } from '../../dev/stand-ins/fakeClock';
import { createFakeNotifier } from '../../dev/stand-ins/fakeNotifier';
import { createFakeProductLookup } from '../../dev/stand-ins/fakeProductLookup';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** A phone at 08:00 on `TODAY` with every service but the native views. Without `data`, a fresh install. */
export async function createTestDevice(data?: HouseholdData) {
  const database = await createTestDatabase();
  if (data) await seedDatabase(database, data);
  const clock = createFakeClock(combineDateAndTime(TODAY, '08:00'));

  return {
    database,
    readStoredData: () => selectHouseholdData(database, createSettings()),
    appVersion: '1.0.0',
    openDatabase: async () => database,
    createId,
    getDeviceLocale: (): DeviceLocale => ({ language: 'en', region: 'GB' }),
    openSystemSettings: jest.fn(async () => {}),
    clock,
    notifier: createFakeNotifier(clock),
    productLookup: createFakeProductLookup(),
    printer: {
      printDocument: jest.fn(async () => {}),
      renderPdf: jest.fn(async () => 'file:///print.pdf'),
    },
    fileTransfer: {
      shareText: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      deleteCachedFiles: jest.fn(async () => {}),
    },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
  };
}

/** Makes the next file picker return a file with `text`. */
export function offerFile(device: TestDevice, text: string, byteCount = Buffer.byteLength(text)) {
  const file = { byteCount, readText: jest.fn(async () => text) };
  device.fileTransfer.pickFile.mockResolvedValueOnce(file);
  return file;
}

export function getSharedText(device: TestDevice): string {
  return device.fileTransfer.shareText.mock.lastCall[2];
}
