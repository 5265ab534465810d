import { mockApi } from './mockApi';

/** Serves `GET /events`, and returns the controls of the newest connection. */
export function mockEventStream() {
  let controller: ReadableStreamDefaultController<Uint8Array> | undefined;

  mockApi.get('/events', () => {
    const body = new ReadableStream<Uint8Array>({
      start: (newController) => void (controller = newController),
    });
    return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
  });

  function sendText(text: string) {
    controller?.enqueue(new TextEncoder().encode(text));
  }

  return {
    isConnected: () => controller !== undefined,
    sendText,
    sendEvent: (name: string, data: object) =>
      sendText(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`),
    disconnect() {
      controller?.close();
      controller = undefined;
    },
  };
}
