import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';

import { deviceBarcodeCamera } from './barcodeCamera';
import { deviceClock } from './clock';
import { deviceDateTimePicker } from './dateTimePicker';
import { getDeviceLocale } from './deviceLocale';
import { deviceFileTransfer } from './fileTransfer';
import { deviceHaptics } from './haptics';
import { createDeviceNotifier } from './notifier';
import { devicePrinter } from './printer';
import { createOpenFoodFactsLookup, formatUserAgent } from './productLookup';
import type { Services } from './services';

export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? '';
  const lookupContact: string = Constants.expoConfig?.extra?.lookupContact ?? '';
  return {
    appVersion,
    openDatabase: () => openDatabaseAsync('tideover.db'),
    createId: randomUUID,
    getDeviceLocale,
    openSystemSettings: () => Linking.openSettings(),
    clock: deviceClock,
    productLookup: createOpenFoodFactsLookup({
      baseUrl: 'https://world.openfoodfacts.org',
      userAgent: formatUserAgent(appVersion, lookupContact),
    }),
    notifier: createDeviceNotifier(),
    printer: devicePrinter,
    fileTransfer: deviceFileTransfer,
    haptics: deviceHaptics,
    barcodeCamera: deviceBarcodeCamera,
    dateTimePicker: deviceDateTimePicker,
  };
}
