import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '@/domain/calendarDate';
import { createWarningWindow, type WarningWindow } from '@/domain/expiry';
import { createLocale, type Locale } from '@/domain/locale';
import type { Box, ChecklistEntry, Item, Member, Settings } from '@/domain/schemas';
import { calculateSupply, type Supply } from '@/domain/supply';

import { useServices, useStores } from './AppProvider';

export function useItems(): Item[] {
  return useStore(useStores().inventory, (state) => state.items);
}

export function useBoxes(): Box[] {
  return useStore(useStores().inventory, (state) => state.boxes);
}

export function useMembers(): Member[] {
  return useStore(useStores().members, (state) => state.members);
}

export function useChecklistEntries(): ChecklistEntry[] {
  return useStore(useStores().checklist, (state) => state.entries);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (state) => state.settings[key]);
}

export function useToday(): IsoDate {
  return useStore(useStores().calendar, (state) => state.today);
}

export function useWarningWindow(): WarningWindow {
  const today = useToday();
  const warnDays = useSetting('warnDays');
  return useMemo(() => createWarningWindow(today, warnDays), [today, warnDays]);
}

export function useLocale(): Locale {
  const services = useServices();
  const language = useSetting('language');
  return useMemo(
    () => createLocale(language, services.getDeviceLocale().region),
    [language, services],
  );
}

export function useHouseholdSupply(): Supply {
  const items = useItems();
  const members = useMembers();
  const today = useToday();
  return useMemo(() => calculateSupply(items, members, today), [items, members, today]);
}
