/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  RequestCodeBody,
  SignInResult,
  VerifyCodeBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * The code replaces the address's previous one and expires in 10 minutes.
 * @summary Email a 6-digit sign-in code
 */
export const requestCode = (
    requestCodeBody: RequestCodeBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/code`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestCodeBody
    },
      options);
    }
  /**
 * @summary Revoke the caller's auth token and clear their push token
 */
export const signOut = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/sign-out`, method: 'POST'
    },
      options);
    }
  /**
 * Creates the account on the first sign-in. Five wrong codes lock the address for 10 minutes.
 * @summary Exchange a sign-in code for an auth token
 */
export const verifyCode = (
    verifyCodeBody: VerifyCodeBody,
 options?: SecondParameter<typeof sendRequest<SignInResult>>,) => {
      return sendRequest<SignInResult>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: verifyCodeBody
    },
      options);
    }
  export type RequestCodeResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type VerifyCodeResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>
