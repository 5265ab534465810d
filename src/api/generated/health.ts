/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Report whether the database answers
 */
export const getHealth = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/health`, method: 'GET'
    },
      options);
    }
  export type GetHealthResult = NonNullable<Awaited<ReturnType<typeof getHealth>>>
