/**
 * Generated from server/openapi.json by `npm run generate:client`.
 */
import type {
  ExportReportParams,
  GetReportParams,
  Report
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Get the club's revenue and court use
 */
export const getReport = (
    id: string,
    params: GetReportParams,
 options?: SecondParameter<typeof sendRequest<Report>>,) => {
      return sendRequest<Report>(
      {url: `/clubs/${encodeURIComponent(String(id))}/report`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Export the club's payment events as CSV
 */
export const exportReport = (
    id: string,
    params: ExportReportParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/clubs/${encodeURIComponent(String(id))}/report/export`, method: 'GET',
        params
    },
      options);
    }
  export type GetReportResult = NonNullable<Awaited<ReturnType<typeof getReport>>>
export type ExportReportResult = NonNullable<Awaited<ReturnType<typeof exportReport>>>
