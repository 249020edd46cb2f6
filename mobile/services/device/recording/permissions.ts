import type { PermissionResponse } from 'expo';

/**
 * Android reports an expired "Only this time" grant as denied, yet shows its prompt again, so only
 * `canAskAgain` tells whether the user has to go to the system settings.
 */
export function getPermissionAccess({
  granted,
  canAskAgain,
}: PermissionResponse): 'granted' | 'undetermined' | 'denied' {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
