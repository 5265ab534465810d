/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ListMyNotificationsParams,
  PageNotification,
  UnreadCount
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List the caller's notifications, newest first
 */
export const listMyNotifications = (
    params?: ListMyNotificationsParams,
 options?: SecondParameter<typeof sendRequest<PageNotification>>,) => {
      return sendRequest<PageNotification>(
      {url: `/me/notifications`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Mark all of the caller's notifications as read
 */
export const markAllNotificationsRead = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/me/notifications/read`, method: 'POST'
    },
      options);
    }
  /**
 * @summary Count the caller's unread notifications
 */
export const getUnreadCount = (

 options?: SecondParameter<typeof sendRequest<UnreadCount>>,) => {
      return sendRequest<UnreadCount>(
      {url: `/me/notifications/unread-count`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Mark one of the caller's notifications as read
 */
export const markNotificationRead = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/${encodeURIComponent(String(id))}/read`, method: 'POST'
    },
      options);
    }
  export type ListMyNotificationsResult = NonNullable<Awaited<ReturnType<typeof listMyNotifications>>>
export type MarkAllNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markAllNotificationsRead>>>
export type GetUnreadCountResult = NonNullable<Awaited<ReturnType<typeof getUnreadCount>>>
export type MarkNotificationReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationRead>>>
