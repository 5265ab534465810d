/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * A `notification` event carries a Notification, and a `queue` event `sessionId` and `version`.
 * The stream opens with a comment and repeats one every 15 s. Events are not replayed: when the
 * stream ends, reconnect and refetch.
 * @summary Stream the caller's live updates as server-sent events
 */
export const streamEvents = (

 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/events`, method: 'GET'
    },
      options);
    }
  export type StreamEventsResult = NonNullable<Awaited<ReturnType<typeof streamEvents>>>
