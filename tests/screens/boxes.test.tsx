import { screen } from 'expo-router/testing-library';

import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createBox, createHousehold, createItem } from '../support/factories';
import { launchApp } from '../support/launchApp';
import { fillFields, getButton, listRowNames, pressButton } from '../support/userActions';

async function openCrate(box = createBox()) {
  const phone = await launchApp(
    createHousehold({ boxes: [box], items: [createItem({ boxId: box.id })] }),
    '/boxes',
  );
  await pressButton('Crate');
  return phone;
}

test.each([
  ['Cellar crate', /Cellar, left shelf.*5 days.*8items.*51\.2 kgweight.*5 d.*6 d/],
  ['Grab bag', /0 days.*4items.*2\.1 kg\+incomplete.*1 d.*0 d/],
])('the card of %s shows its figures', async (name, figures) => {
  await launchApp(createSampleHousehold(), '/boxes');

  expect(getButton(name)).toHaveTextContent(figures);
});

test('adds a box', async () => {
  await launchApp(createHousehold(), '/boxes');

  await pressButton('New box');
  await fillFields({ Name: 'Shelf', Location: 'Garage' });
  await pressButton('Save');

  expect(getButton('Shelf')).toHaveTextContent(/Garage/);
});

test('deleting a box moves its items to Unassigned', async () => {
  await openCrate();

  await pressButton('Edit box');
  await pressButton('Delete box');
  await pressButton('Delete');
  await pressButton('Unassigned');

  expect(listRowNames()).toEqual(['Rice']);
});

test('"Add item" preselects the box', async () => {
  await openCrate();

  await pressButton('Add item');

  expect(getButton('Box: Crate')).toBeOnTheScreen();
});

test('opens a box whose restored id has URL characters', async () => {
  await openCrate(createBox({ id: '../a b?c=%20&d#ü' }));

  expect(listRowNames()).toEqual(['Rice']);
});

test('"Print list" prints the items', async () => {
  const phone = await openCrate();

  await pressButton('Print list');

  expect(phone.printer.printDocument.mock.lastCall[0].html).toContain('Rice');
});

test('a failed PDF is reported', async () => {
  const phone = await openCrate();
  phone.printer.renderPdf.mockRejectedValue(new Error('Simulated render failure'));

  await pressButton('Save PDF');

  expect(screen.getByText(/The PDF could not be created/)).toBeOnTheScreen();
});
