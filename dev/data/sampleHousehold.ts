import { parseBackup } from '@/domain/backup';
import { LIMITS, type HouseholdData } from '@/domain/schemas';

import sampleBackup from './sampleBackup.json';

/** The date on which the fictional sample household has 7 days of supply. */
export const SAMPLE_DATE = '2027-01-11';

export function createSampleHousehold(): HouseholdData {
  const { members, boxes, items, checklist, settings } = parseBackup(JSON.stringify(sampleBackup));
  return { members, boxes, items, checklist, settings };
}

function padText(text: string, length: number): string {
  return text.padEnd(length, ' Wintervorratsergänzungspaket');
}

/** The sample household with every name at its maximum length and the largest quantities. */
export function createLongTextHousehold(): HouseholdData {
  const data = createSampleHousehold();
  return {
    members: data.members.map((member) => ({
      ...member,
      name: padText(member.name, LIMITS.memberNameLength),
    })),
    boxes: data.boxes.map((box) => ({
      ...box,
      name: padText(box.name, LIMITS.boxNameLength),
      location: padText(box.location, LIMITS.locationLength),
    })),
    items: data.items.map((item) => ({
      ...item,
      name: padText(item.name, LIMITS.itemNameLength),
      quantity: item.category === 'water' ? 400 : LIMITS.quantity.max,
    })),
    checklist: [
      {
        id: 'custom-1',
        section: 'firstAid',
        labelKey: padText('Spare glasses', LIMITS.checklistLabelLength),
        custom: true,
        done: true,
        hidden: false,
        auto: 'none',
      },
    ],
    settings: { ...data.settings, targetDays: LIMITS.targetDays.max },
  };
}
