import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Connection } from '@/db/connection';
import { DEFAULT_DAILY_KCAL } from '@/domain/defaults';
import { findById, removeById, upsertById } from '@/domain/records';
import type { Member, MemberFields, MemberType } from '@/domain/schemas';
import { deleteMember, upsertMembers } from '@/repositories/memberRepository';

import { createTimestamp, type StoreContext } from './storeContext';

export interface MemberState {
  members: Member[];
  /** Adds a member with default kcal, named by `formatName` with the next unused number. */
  addMember(type: MemberType, formatName: (number: number) => string): Promise<void>;
  updateMember(id: string, fields: MemberFields): Promise<void>;
  deleteMember(id: string): Promise<void>;
}

export function createMemberStore(context: StoreContext): StoreApi<MemberState> {
  const { database, services } = context;
  return createStore((set, get) => {
    async function writeMember(
      connection: Connection,
      id: string,
      fields: MemberFields,
    ): Promise<void> {
      const createdAt = findById(get().members, id)?.createdAt ?? createTimestamp(context);
      const member = { id, ...fields, createdAt };
      await upsertMembers(connection, [member]);
      set({ members: upsertById(get().members, member) });
    }

    return {
      members: [],

      addMember: (type, formatName) =>
        database.runTask((connection) => {
          const { members } = get();
          let number = members.filter((member) => member.type === type).length + 1;
          while (members.some((member) => member.name === formatName(number))) number += 1;
          const fields = { name: formatName(number), type, dailyKcal: DEFAULT_DAILY_KCAL[type] };
          return writeMember(connection, services.createId(), fields);
        }),

      updateMember: (id, fields) =>
        database.runTask((connection) => writeMember(connection, id, fields)),

      deleteMember: (id) =>
        database.runTask(async (connection) => {
          await deleteMember(connection, id);
          set({ members: removeById(get().members, id) });
        }),
    };
  });
}
