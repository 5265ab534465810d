/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  CreateSlotAlertBody,
  SlotAlert,
  SlotAlerts
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List the times that the caller is watching, earliest first
 */
export const listMySlotAlerts = (

 options?: SecondParameter<typeof sendRequest<SlotAlerts>>,) => {
      return sendRequest<SlotAlerts>(
      {url: `/me/slot-alerts`, method: 'GET'
    },
      options);
    }
  /**
 * The caller gets one notification and one email when a court is free for the whole period.
 * Repeating the request returns the same alert.
 * @summary Watch a taken time
 */
export const createSlotAlert = (
    createSlotAlertBody: CreateSlotAlertBody,
 options?: SecondParameter<typeof sendRequest<SlotAlert>>,) => {
      return sendRequest<SlotAlert>(
      {url: `/slot-alerts`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createSlotAlertBody
    },
      options);
    }
  /**
 * @summary Stop watching a time
 */
export const deleteSlotAlert = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/slot-alerts/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }
  export type ListMySlotAlertsResult = NonNullable<Awaited<ReturnType<typeof listMySlotAlerts>>>
export type CreateSlotAlertResult = NonNullable<Awaited<ReturnType<typeof createSlotAlert>>>
export type DeleteSlotAlertResult = NonNullable<Awaited<ReturnType<typeof deleteSlotAlert>>>
