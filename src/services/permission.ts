/** `requestable`: the system prompt can still appear. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

/** Android 13 reports "denied" before the first prompt, so `canAskAgain` decides. */
export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}
