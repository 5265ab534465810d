/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ListMyReceiptsParams,
  PageReceipt,
  Receipt
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary List the caller's receipts, newest first
 */
export const listMyReceipts = (
    params?: ListMyReceiptsParams,
 options?: SecondParameter<typeof sendRequest<PageReceipt>>,) => {
      return sendRequest<PageReceipt>(
      {url: `/me/receipts`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Get one of the caller's receipts
 */
export const getReceipt = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Receipt>>,) => {
      return sendRequest<Receipt>(
      {url: `/receipts/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }
  export type ListMyReceiptsResult = NonNullable<Awaited<ReturnType<typeof listMyReceipts>>>
export type GetReceiptResult = NonNullable<Awaited<ReturnType<typeof getReceipt>>>
