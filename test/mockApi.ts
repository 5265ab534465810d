import { setImmediate } from 'node:timers';

export const API_BASE_URL = 'http://api.test';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RecordedRequest {
  query: Record<string, string>;
  /** The parsed JSON body, or the text of any other body. */
  body: unknown;
  authorization: string | null;
}

/** Returns a JSON body, a `Response`, or undefined for 204. It throws to drop the connection. */
type Handler = (request: RecordedRequest) => unknown;

const handlers = new Map<string, Handler>();
const requests = new Map<string, RecordedRequest[]>();
let resetController = new AbortController();

function createRouteSetter(method: Method) {
  return (path: string, reply?: Handler | object): void => {
    handlers.set(
      `${method} ${path}`,
      typeof reply === 'function' ? (reply as Handler) : () => reply,
    );
  };
}

function getRequests(method: Method, path: string): RecordedRequest[] {
  return requests.get(`${method} ${path}`) ?? [];
}

/** The server, as the tests define it. A route keeps its reply until the test sets another. */
export const mockApi = {
  get: createRouteSetter('GET'),
  post: createRouteSetter('POST'),
  put: createRouteSetter('PUT'),
  patch: createRouteSetter('PATCH'),
  delete: createRouteSetter('DELETE'),
  getRequests,
  getRequestBodies: (method: Method, path: string) =>
    getRequests(method, path).map(({ body }) => body),
  reset() {
    handlers.clear();
    requests.clear();
    resetController.abort();
    resetController = new AbortController();
  },
};

export function createPage<TItem>(items: TItem[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function replyWithError(status: number, code: string, fields: object = {}): Handler {
  return () => Response.json({ code, message: `test error ${code}`, ...fields }, { status });
}

export const dropConnection: Handler = () => {
  throw new TypeError('fetch failed');
};

/** The request fails after the test, so that its timeout does not keep the process running. */
export const neverReply: Handler = () => rejectOnAbort(resetController.signal);

async function recordRequest(route: string, request: Request): Promise<RecordedRequest> {
  const text = await request.text();
  const isJson = text !== '' && request.headers.get('Content-Type')?.includes('json');
  const recordedRequest = {
    query: Object.fromEntries(new URL(request.url).searchParams),
    body: isJson ? JSON.parse(text) : text,
    authorization: request.headers.get('Authorization'),
  };
  requests.set(route, [...(requests.get(route) ?? []), recordedRequest]);
  return recordedRequest;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Replaces `fetch`. A route with no reply gets 404. */
export async function fetchFromMockApi(input: RequestInfo | URL, init?: RequestInit) {
  const request = new Request(input, init);
  const route = `${request.method} ${new URL(request.url).pathname}`;
  const handler = handlers.get(route) ?? replyWithError(404, 'not_found');
  const recordedRequest = await recordRequest(route, request);
  // A real response never arrives in the task that sent the request.
  await new Promise((resolve) => setImmediate(resolve));

  const reply = await Promise.race([handler(recordedRequest), rejectOnAbort(request.signal)]);
  if (reply instanceof Response) {
    return reply;
  }
  return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
}
