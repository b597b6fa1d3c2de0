import type { HouseholdData, Language, MemberType, Settings } from './schemas';

export const DEFAULT_DAILY_KCAL: Record<MemberType, number> = { adult: 2000, child: 1500 };

export function createDefaultSettings(language: Language): Settings {
  return {
    targetDays: 10,
    warnDays: 30,
    notifyEnabled: true,
    notifyTime: '09:00',
    language,
    lastNotifiedDate: null,
    onboarded: false,
  };
}

export function createEmptyHouseholdData(language: Language): HouseholdData {
  const settings = createDefaultSettings(language);
  return { members: [], boxes: [], items: [], checklist: [], settings };
}
