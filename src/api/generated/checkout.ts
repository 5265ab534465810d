/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  CreateCheckoutBody,
  GetCheckoutQuoteParams,
  Quote,
  Receipt
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * Repeating the request, in sequence or concurrently, returns the same receipt.
 * @summary Pay for a held booking, session entry or lesson
 */
export const createCheckout = (
    createCheckoutBody: CreateCheckoutBody,
 options?: SecondParameter<typeof sendRequest<Receipt>>,) => {
      return sendRequest<Receipt>(
      {url: `/checkout`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createCheckoutBody
    },
      options);
    }
  /**
 * @summary Price a held booking, session entry or lesson
 */
export const getCheckoutQuote = (
    params: GetCheckoutQuoteParams,
 options?: SecondParameter<typeof sendRequest<Quote>>,) => {
      return sendRequest<Quote>(
      {url: `/checkout/quote`, method: 'GET',
        params
    },
      options);
    }
  export type CreateCheckoutResult = NonNullable<Awaited<ReturnType<typeof createCheckout>>>
export type GetCheckoutQuoteResult = NonNullable<Awaited<ReturnType<typeof getCheckoutQuote>>>
