import { screen } from 'expo-router/testing-library';

import { BARCODES, SLOW_LOOKUP_DELAY_MS } from '../../dev/stand-ins/fakeProductLookup';
import { createHousehold, createItem } from '../support/factories';
import { advanceTime, createPhone, openApp } from '../support/launchApp';
import { fillFields, getButton, getField, pressButton } from '../support/userActions';

async function openScanner({ items = [], promptResult = 'granted' } = {}) {
  const phone = await createPhone(createHousehold({ items }));
  phone.barcodeCamera.permission.promptResult = promptResult;
  await openApp(phone, '/supplies');
  await pressButton('Scan');
  return phone;
}

test('a code in view for 30 frames makes one request and opens one editor', async () => {
  const phone = await openScanner();

  await pressButton('Scan known barcode');

  expect(phone.productLookup.requests).toHaveLength(1);
  expect(screen.getAllByText('New item', { includeHiddenElements: true })).toHaveLength(1);
});

test('a found product is credited to Open Food Facts', async () => {
  await openScanner();

  await pressButton('Scan known barcode');

  expect(screen.getByText(/^Contains data from Open Food Facts/)).toBeOnTheScreen();
});

test('a found product focuses the first empty field', async () => {
  await openScanner();

  await pressButton('Scan known barcode');

  expect(getField('Pack size')).toHaveProp('autoFocus', true);
});

test('a product without kcal shows the warning', async () => {
  await openScanner();

  await pressButton('Scan withoutKcal barcode');

  expect(screen.getByText('Without calories, this food counts as 0.')).toBeOnTheScreen();
});

test('a product with 0 kcal becomes water in one tap', async () => {
  await openScanner();
  await pressButton('Scan water barcode');

  await pressButton('Yes, water');

  expect(screen.getByRole('radio', { name: 'Water' })).toBeChecked();
});

test('a barcode already in stock is copied in one tap', async () => {
  await openScanner({ items: [createItem({ barcode: `0${BARCODES.unknown}` })] });
  await pressButton('Scan unknown barcode');

  await pressButton('Copy from Rice');

  expect(getField('Calories per 100 g')).toHaveDisplayValue('400');
});

test('scanning from the editor keeps what was typed', async () => {
  await openScanner();
  await pressButton('Enter manually');
  await fillFields({ Name: 'My pasta', Quantity: '4' });

  await pressButton('Scan barcode');
  await pressButton('Scan known barcode');

  expect(getField('Name')).toHaveDisplayValue('My pasta');
  expect(getField('Quantity')).toHaveDisplayValue('4');
  expect(getField('Calories per 100 g')).toHaveDisplayValue('356');
});

test('"Save, add next" after a scan saves the barcode and returns to the scanner', async () => {
  const phone = await openScanner();
  await pressButton('Scan known barcode');
  await fillFields({ 'Pack size': '500', 'Best before': '0328' });

  await pressButton('Save, add next');

  expect((await phone.readStoredData()).items).toMatchObject([{ barcode: BARCODES.known }]);
  expect(screen.getByText('Hold the barcode inside the frame')).toBeOnTheScreen();
});

describe('during a slow lookup', () => {
  test('manual entry keeps the barcode, and the late reply overwrites nothing', async () => {
    await openScanner();
    await pressButton('Scan slow barcode');

    await pressButton('Enter manually');
    await advanceTime(SLOW_LOOKUP_DELAY_MS);

    expect(screen.getByText(BARCODES.slow)).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('');
  });

  test('Cancel returns to scanning', async () => {
    await openScanner();
    await pressButton('Scan slow barcode');

    await pressButton('Cancel');
    await advanceTime(SLOW_LOOKUP_DELAY_MS);
    await pressButton('Scan known barcode');

    expect(getField('Name')).toHaveDisplayValue('Spaghetti');
  });

  test('leaving the screen aborts the request', async () => {
    const phone = await openScanner();
    await pressButton('Scan slow barcode');

    await pressButton('Close');

    expect(phone.productLookup.requests[0].signal.aborted).toBe(true);
  });
});

describe('without the camera', () => {
  test('a denied permission can be granted on a second request', async () => {
    const phone = await openScanner({ promptResult: 'requestable' });
    phone.barcodeCamera.permission.promptResult = 'granted';

    await pressButton('Allow camera');

    expect(screen.getByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });

  test('a blocked permission leads to system settings', async () => {
    const phone = await openScanner({ promptResult: 'blocked' });

    await pressButton('Open settings');

    expect(phone.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('manual entry still works', async () => {
    await openScanner({ promptResult: 'blocked' });

    await pressButton('Enter manually');

    expect(getField('Name')).toBeOnTheScreen();
  });

  test('a camera that fails to start offers a retry', async () => {
    await openScanner();

    await pressButton('Simulate camera error');

    expect(getButton('Retry')).toBeOnTheScreen();
  });
});
