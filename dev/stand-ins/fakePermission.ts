import type { PermissionStatus } from '@/services/permission';

export interface FakePermission {
  status: PermissionStatus;
  /** The status that the next system prompt results in. */
  promptResult: PermissionStatus;
  promptCount: number;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'requestable',
    promptResult: 'granted',
    promptCount: 0,
    getPermission: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'requestable') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}
