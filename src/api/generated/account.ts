/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  DeletionPreview,
  ListMyUpcomingParams,
  Me,
  PageUpcomingItem,
  SetPushTokenBody,
  UpdateMeBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * Cancels what is still refundable, erases personal data and revokes every auth token. Fails with
 * 409 and `details.blockers` while money is due or owed, or the caller is a club's last staff member.
 * @summary Delete the caller's account
 */
export const deleteMe = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me`, method: 'DELETE'
    },
      options);
    }
  /**
 * @summary Get the caller's account
 */
export const getMe = (

 options?: SecondParameter<typeof sendRequest<Me>>,) => {
      return sendRequest<Me>(
      {url: `/me`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Change the caller's display name or skill
 */
export const updateMe = (
    updateMeBody: UpdateMeBody,
 options?: SecondParameter<typeof sendRequest<Me>>,) => {
      return sendRequest<Me>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateMeBody
    },
      options);
    }
  /**
 * @summary Show what deleting the caller's account would cancel, and what prevents it
 */
export const getDeletionPreview = (

 options?: SecondParameter<typeof sendRequest<DeletionPreview>>,) => {
      return sendRequest<DeletionPreview>(
      {url: `/me/deletion-preview`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Store the push token of the caller's phone
 */
export const setPushToken = (
    setPushTokenBody: SetPushTokenBody,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/push-token`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: setPushTokenBody
    },
      options);
    }
  /**
 * @summary List the caller's confirmed bookings, joined sessions and paid lessons, soonest first
 */
export const listMyUpcoming = (
    params?: ListMyUpcomingParams,
 options?: SecondParameter<typeof sendRequest<PageUpcomingItem>>,) => {
      return sendRequest<PageUpcomingItem>(
      {url: `/me/upcoming`, method: 'GET',
        params
    },
      options);
    }
  export type DeleteMeResult = NonNullable<Awaited<ReturnType<typeof deleteMe>>>
export type GetMeResult = NonNullable<Awaited<ReturnType<typeof getMe>>>
export type UpdateMeResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>
export type GetDeletionPreviewResult = NonNullable<Awaited<ReturnType<typeof getDeletionPreview>>>
export type SetPushTokenResult = NonNullable<Awaited<ReturnType<typeof setPushToken>>>
export type ListMyUpcomingResult = NonNullable<Awaited<ReturnType<typeof listMyUpcoming>>>
