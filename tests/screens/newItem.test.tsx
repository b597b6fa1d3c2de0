import { fireEvent, screen } from 'expo-router/testing-library';

import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createBox, createHousehold } from '../support/factories';
import { advanceTime, launchApp } from '../support/launchApp';
import { isWriteStatement } from '../support/testDatabase';
import { fillFields, getButton, getField, pressButton, pressControl } from '../support/userActions';

const OATS_INPUT = {
  Name: 'Oats',
  'Pack size': '500',
  Quantity: '6',
  'Calories per 100 g': '372',
  'Best before': '03/28',
};
const BOX = createBox();

async function openNewItem(data = createHousehold({ boxes: [BOX] })) {
  const phone = await launchApp(data, '/supplies');
  await pressButton('Add item');
  return phone;
}

test('takes everything but the date from a suggestion', async () => {
  const phone = await openNewItem();
  await fillFields({ Name: 'pa' });

  await pressButton(/^Pasta, dry/);
  expect(getField('Best before')).toHaveDisplayValue('');
  await pressButton('+1 year');
  await pressButton('Save');

  expect((await phone.readStoredData()).items).toMatchObject([
    {
      name: 'Pasta, dry',
      size: 500,
      unit: 'g',
      kcalPer100: 371,
      weightGrams: 500,
      bestBefore: '2028-01-11',
    },
  ]);
});

test('drops a suggested weight when the size changes', async () => {
  await openNewItem();
  await fillFields({ Name: 'pa' });
  await pressButton(/^Pasta, dry/);
  expect(screen.getByText('Weight 500 g')).toBeOnTheScreen();

  await fillFields({ 'Pack size': '250' });

  expect(screen.getByText('Weight, barcode, note')).toBeOnTheScreen();
});

test('offers ml for an implausible size in litres', async () => {
  await openNewItem();
  await pressControl('radio', 'Water');
  await fillFields({ 'Bottle size': '750' });

  await pressButton('Use 750 ml');

  expect(screen.getByText('0.75 l in total')).toBeOnTheScreen();
});

test('Save ends a run of "Save, add next" without errors', async () => {
  await openNewItem();
  await fillFields(OATS_INPUT);
  await pressButton('Save, add next');

  await pressButton('Save');

  expect(screen).toHavePathname('/supplies');
});

test('shows its total and its effect on the days', async () => {
  await openNewItem(createSampleHousehold());

  await fillFields(OATS_INPUT);

  expect(screen.getByText('11,160 kcal in total')).toBeOnTheScreen();
  expect(screen.getByText('Food 12 → 14 days')).toBeOnTheScreen();
});

test('echoes a typed date in full', async () => {
  await openNewItem();

  await fillFields({ 'Best before': '0328' });

  expect(screen.getByText('31 March 2028')).toBeOnTheScreen();
});

test('takes a date from the picker', async () => {
  await openNewItem();

  await pressButton('Pick a date');
  await fillFields({ Picker: '2028-05-04T00:00' });
  await pressButton('Done');

  expect(getField('Best before')).toHaveDisplayValue('04/05/2028');
});

test('shows an error for each missing field', async () => {
  await openNewItem();

  await pressButton('Save');

  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Enter a name.',
    'Enter the size.',
    'Enter the date on the pack, or pick one below.',
  ]);
});

test('converts a kJ figure in one tap', async () => {
  await openNewItem();
  await fillFields({ 'Calories per 100 g': '1500' });

  await pressButton('Use 359 kcal');

  expect(getField('Calories per 100 g')).toHaveDisplayValue('359');
});

test('labels kcal by the pack when a pack has several pieces', async () => {
  await openNewItem();

  await pressControl('radio', 'piece');
  await fillFields({ 'Pack size': '6' });

  expect(getField('Calories per pack of 6')).toBeOnTheScreen();
});

test('still shows typed kcal after a change of category', async () => {
  await openNewItem();
  await fillFields(OATS_INPUT);

  await pressControl('radio', 'Other');

  expect(getField('Calories per 100 g')).toHaveDisplayValue('372');
});

test('is saved once on a double tap', async () => {
  const phone = await openNewItem();
  await fillFields(OATS_INPUT);
  const saveButton = getButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(50);

  expect((await phone.readStoredData()).items).toHaveLength(1);
  expect(screen).toHavePathname('/supplies');
});

test('keeps its input after a failed save', async () => {
  const phone = await openNewItem();
  await fillFields(OATS_INPUT);
  phone.database.shouldFail = isWriteStatement;

  await pressButton('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(getField('Name')).toHaveDisplayValue('Oats');
});

test('"Save, add next" keeps only the box and the category', async () => {
  await openNewItem();
  await pressControl('radio', 'Other');
  await pressButton('Box: Unassigned');
  await pressControl('radio', 'Crate');
  await fillFields({ Name: 'Torch' });

  await pressButton('Save, add next');

  expect(getField('Name')).toHaveDisplayValue('');
  expect(getButton('Box: Crate')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
});

test('gets a new box without losing the form', async () => {
  await openNewItem();
  await fillFields(OATS_INPUT);

  await pressButton('Box: Unassigned');
  await pressButton('New box');
  await fillFields({ Name: 'Shelf' });
  await pressButton('Save');

  expect(getButton('Box: Shelf')).toBeOnTheScreen();
  expect(getField('Name')).toHaveDisplayValue('Oats');
});

test.each([
  ['Cancel', '/item-editor'],
  ['Discard', '/supplies'],
])('asks before it is discarded, and %s leads to %s', async (answer, pathname) => {
  await openNewItem();
  await fillFields({ Name: 'Oats' });

  await pressButton('Close');
  await pressButton(answer);

  expect(screen).toHavePathname(pathname);
});
