import type { User, UserUpdate } from '@exerta/domain/schemas/account';

import type { ApiClient } from './client';

export const USER_KEY = ['user'] as const;

export async function fetchUser(api: ApiClient): Promise<User> {
  return (await api.get<User>('/me')).data;
}

export async function updateUser(api: ApiClient, update: UserUpdate): Promise<User> {
  return (await api.patch<User>('/me', update)).data;
}

export async function deleteUser(api: ApiClient): Promise<void> {
  await api.delete('/me');
}
