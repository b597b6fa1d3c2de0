import { registerApp } from '@/registerApp';
import type { Services } from '@/services/services';
import { Platform } from 'react-native';

/** Loads one side only, because the device libraries fail on import in a browser. */
function createServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./browser/startPreview') = require('./browser/startPreview');
    return browser.startPreview();
  }
  const device: typeof import('@/services/createDeviceServices') = require('@/services/createDeviceServices');
  return device.createDeviceServices();
}

registerApp(createServices());
