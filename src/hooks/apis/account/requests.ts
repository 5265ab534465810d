import { sendRequest } from '@/api/client';

export interface Me {
  id: string;
  email: string;
  displayName: string | null;
  skill: number | null;
  isStaff: boolean;
  isCoach: boolean;
}

export const getMe = () => sendRequest<Me>({ url: '/me' });
export const updateMe = (data: { displayName: string; skill: number }) =>
  sendRequest<Me>({ method: 'PATCH', url: '/me', data });
export const requestCode = (data: { email: string }) =>
  sendRequest<void>({ method: 'POST', url: '/auth/code', data });
export const verifyCode = (data: { email: string; code: string }) =>
  sendRequest<{ token: string; user: Me }>({ method: 'POST', url: '/auth/verify', data });
export const signOut = () => sendRequest<void>({ method: 'POST', url: '/auth/sign-out' });
