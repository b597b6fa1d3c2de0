import { screen } from 'expo-router/testing-library';

import { createSampleHousehold } from '../../dev/data/sampleHousehold';
import { createHousehold, createItem, createWater, TODAY } from '../support/factories';
import { launchApp } from '../support/launchApp';
import {
  fillFields,
  getButton,
  listRowNames,
  openTab,
  pressButton,
  setClock,
} from '../support/userActions';

test('a household without supplies sees no figure and both setup buttons', async () => {
  await launchApp(createHousehold());

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Add (household|supplies)$/ })).toHaveLength(2);
});

test('supplies without a household ask for one', async () => {
  await launchApp(createHousehold({ members: [], items: [createItem()] }));

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(getButton('Add household')).toBeOnTheScreen();
});

test('the shortfall opens the editor in its category', async () => {
  await launchApp(createSampleHousehold());

  await pressButton('Add 14 litres to reach 10 days');

  expect(screen.getByRole('radio', { name: 'Water' })).toBeChecked();
});

test.each([
  ['3 expire soon', ['Crispbread', 'Long-life milk', 'Muesli bars']],
  ['1 expired item is not counted', ['Tinned peaches']],
  ['1 food has no calories entered', ['Vegetable soup']],
])('%j links to exactly those items, whatever was searched before', async (link, expectedNames) => {
  await launchApp(createSampleHousehold(), '/supplies');
  await fillFields({ 'Search supplies': 'torch' });
  await openTab('Overview');

  await pressButton(link);

  expect(screen).toHavePathname('/supplies');
  expect(listRowNames()).toEqual(expectedNames);
});

test('"Use these first" lists the three soonest expiring items', async () => {
  const items = [15, 12, 14, 13].map((day) =>
    createItem({ name: `Day ${day}`, bestBefore: `2027-01-${day}` }),
  );

  await launchApp(createHousehold({ items }));

  expect(listRowNames()).toEqual(['Day 12', 'Day 13', 'Day 14']);
});

test('the forecast names the next drop and its cause', async () => {
  await launchApp(createSampleHousehold());

  expect(screen.getByText('Next drop: 1 May')).toBeOnTheScreen();
  expect(screen.getByText('Sparkling water expires: from 7 days to 6.')).toBeOnTheScreen();
});

test('the forecast says so when nothing drops', async () => {
  await launchApp(createHousehold({ items: [createItem(), createWater({ quantity: 2 })] }));

  expect(screen.getByText('No drop within a year')).toBeOnTheScreen();
});

test('the figure drops at midnight after a best-before date', async () => {
  const items = [createItem(), createWater({ quantity: 2, bestBefore: TODAY })];
  const phone = await launchApp(createHousehold({ items }));
  await setClock(phone, TODAY, '23:59');
  expect(screen.getByLabelText('1 day of supply, target 10')).toBeOnTheScreen();

  await setClock(phone, '2027-01-12', '00:00');

  expect(screen.getByLabelText('0 days of supply, target 10')).toBeOnTheScreen();
});
