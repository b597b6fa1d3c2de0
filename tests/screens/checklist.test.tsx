import { screen } from 'expo-router/testing-library';

import { createCustomEntry, createHousehold, createItem } from '../support/factories';
import { launchApp } from '../support/launchApp';
import { fillFields, getButton, openTab, pressButton, pressControl } from '../support/userActions';

function launchChecklist(overrides = {}) {
  return launchApp(createHousehold(overrides), '/checklist');
}

test('ticks raise the percentage on Overview', async () => {
  await launchChecklist({ items: [createItem()] });

  await pressControl('checkbox', 'Torch');
  await pressControl('checkbox', 'Cash');
  await openTab('Overview');

  expect(getButton('5% of checklist')).toBeOnTheScreen();
});

test('Undo brings a hidden entry back', async () => {
  await launchChecklist();
  await pressButton('Hide Cash');

  await pressButton('Undo');

  expect(getButton('Hide Cash')).toBeOnTheScreen();
});

test('an unhidden entry stays after "Show hidden" is turned off', async () => {
  await launchChecklist({ checklist: [createCustomEntry({ hidden: true })] });
  await pressControl('switch', 'Show hidden');

  await pressButton('Unhide Rope');
  await pressControl('switch', 'Show hidden');

  expect(screen.getByText('Rope')).toBeOnTheScreen();
});

test("a custom entry's text is not translated", async () => {
  await launchChecklist();

  await pressButton('Add your own to Tools');
  await fillFields({ Name: 'torch' });
  await pressButton('Save');

  expect(screen.getByText('torch')).toBeOnTheScreen();
});

test('renames a custom entry', async () => {
  await launchChecklist({ checklist: [createCustomEntry({ done: true })] });

  await pressButton('Edit Rope');
  await fillFields({ Name: 'Ladder' });
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Ladder' })).toBeChecked();
});

test('deletes a custom entry', async () => {
  await launchChecklist({ checklist: [createCustomEntry()] });

  await pressButton('Edit Rope');
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen).toHavePathname('/checklist');
  expect(screen.queryByText('Rope')).toBeNull();
});

test('without members, an automatic entry is missing and links to the household', async () => {
  await launchChecklist({ members: [], items: [createItem()] });

  await pressButton(/^Food for 10 days, .*, Missing$/);

  expect(screen).toHavePathname('/household');
});

test('a double tap on Hide spares the entry that moves under the finger', async () => {
  await launchChecklist();

  await pressButton('Hide Torch');
  await pressButton('Hide Spare batteries');

  expect(screen.getByText('Spare batteries')).toBeOnTheScreen();
});
