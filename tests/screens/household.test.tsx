import { screen } from 'expo-router/testing-library';

import { createHousehold, createMember } from '../support/factories';
import { launchApp } from '../support/launchApp';
import { fillFields, getButton, getField, pressButton, pressControl } from '../support/userActions';

async function openMember(fields = {}) {
  const phone = await launchApp(
    createHousehold({ members: [createMember({ name: 'Guest', ...fields })] }),
    '/household',
  );
  await pressButton(/^Guest/);
  return phone;
}

test('one tap adds a member with an unused name and default kcal', async () => {
  await launchApp(createHousehold({ members: [createMember({ name: 'Adult 2' })] }), '/household');

  await pressButton('Add adult');

  expect(getButton('Adult 3, Adult · 2,000 kcal a day')).toBeOnTheScreen();
});

test.each([
  [2000, '1500'],
  [2400, '2400'],
])('changing an adult with %d kcal to a child gives %s kcal', async (dailyKcal, expected) => {
  await openMember({ dailyKcal });

  await pressControl('radio', 'Child');

  expect(getField('Calories a day')).toHaveDisplayValue(expected);
});

test('saves an edit', async () => {
  await openMember();

  await fillFields({ Name: 'Grandma', 'Calories a day': '1,800' });
  await pressButton('Save');

  expect(getButton('Grandma, Adult · 1,800 kcal a day')).toBeOnTheScreen();
});

test('refuses kcal outside the range', async () => {
  await openMember();

  await fillFields({ 'Calories a day': '499' });
  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 500 to 5,000.')).toBeOnTheScreen();
});

test('deletes a member after confirmation', async () => {
  const phone = await openMember();

  await pressButton('Delete person');
  await pressButton('Delete');

  expect((await phone.readStoredData()).members).toEqual([]);
});
