import type { Connection } from '@/db/connection';

import type { BarcodeCamera } from './barcodeCamera';
import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { FileTransfer } from './fileTransfer';
import type { Haptics } from './haptics';
import type { Notifier } from './notifier';
import type { Printer } from './printer';
import type { ProductLookup } from './productLookup';

/** Everything outside the app. The entry point supplies one implementation of each. */
export interface Services {
  appVersion: string;
  openDatabase(): Promise<Connection>;
  createId(): string;
  getDeviceLocale(): DeviceLocale;
  openSystemSettings(): Promise<void>;
  clock: Clock;
  productLookup: ProductLookup;
  notifier: Notifier;
  printer: Printer;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  barcodeCamera: BarcodeCamera;
  dateTimePicker: DateTimePicker;
}
