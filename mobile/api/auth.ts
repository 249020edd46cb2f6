import type { CodeVerification, PasswordSignIn, Session } from '@exerta/domain/schemas/auth';

import type { ApiClient } from './client';

export async function requestCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/code', { email });
}

export async function verifyCode(api: ApiClient, body: CodeVerification): Promise<Session> {
  return (await api.post<Session>('/auth/verify', body)).data;
}

export async function verifyPassword(api: ApiClient, body: PasswordSignIn): Promise<Session> {
  return (await api.post<Session>('/auth/password', body)).data;
}

export async function deleteToken(api: ApiClient): Promise<void> {
  await api.delete('/auth/token');
}
