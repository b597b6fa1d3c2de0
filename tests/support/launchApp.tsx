import { act, renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import type { HouseholdData } from '@/domain/schemas';
import { AppProvider } from '@/stores/AppProvider';

import { createTestDevice } from './testDevice';
import { createFakeCamera } from '../../dev/stand-ins/fakeCamera';

/** Takes an ISO date and time as text. */
function FakePicker({ onChange }) {
  return <TextInput aria-label="Picker" onChangeText={(text) => onChange(new Date(text))} />;
}

export async function createPhone(data?: HouseholdData) {
  return {
    ...(await createTestDevice(data)),
    barcodeCamera: createFakeCamera(),
    dateTimePicker: { hasOwnDialog: false, Picker: FakePicker },
  };
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the real routes on `phone`. Calling it again after `screen.unmount()` restarts the app. */
export async function openApp(phone: Awaited<ReturnType<typeof createPhone>>, initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={phone}>{children}</AppProvider>,
  });
  await advanceTime(50);
  await advanceTime(50);
}

/** Opens the app with `data` stored, or as a fresh install without it. */
export async function launchApp(data?: HouseholdData, initialUrl = '/') {
  const phone = await createPhone(data);
  await openApp(phone, initialUrl);
  return phone;
}
