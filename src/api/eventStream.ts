import { createParser, type EventSourceMessage } from 'eventsource-parser';
// Unlike React Native's XMLHttpRequest, this fetch streams the response body.
import { fetch } from 'expo/fetch';

import { getApiUrl, getAuthHeaders } from './client';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Three of the server's keep-alive intervals. A change of network drops a socket silently. */
const IDLE_TIMEOUT_MS = 45_000;

interface EventStreamHandlers {
  onEvent: (event: EventSourceMessage) => void;
  /** Events are not replayed, so any sent while disconnected are lost. */
  onReconnect: () => void;
  onUnauthenticated: () => void;
}

/** The jitter spreads out the clients that a server restart disconnected together. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** A connection to `GET /events` that reconnects until it is closed. */
export class EventStream {
  private controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(private readonly handlers: EventStreamHandlers) {
    void this.connect();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.controller.abort();
  }

  private async connect(): Promise<void> {
    this.controller = new AbortController();
    // A closed, aborted or failed connection is handled alike, by reconnecting.
    await this.readEvents().catch(() => undefined);
    if (!this.isClosed) {
      this.restartTimer(() => void this.connect(), getReconnectDelayMs(this.failureCount));
      this.failureCount += 1;
    }
  }

  private async readEvents(): Promise<void> {
    this.restartIdleTimer();
    const response = await fetch(getApiUrl('/events'), {
      headers: { ...getAuthHeaders(), Accept: 'text/event-stream' },
      signal: this.controller.signal,
    });
    if (response.status === 401 && !this.isClosed) {
      this.handlers.onUnauthenticated();
    }
    if (!response.ok || response.body === null) {
      return;
    }
    if (this.failureCount > 0) {
      this.failureCount = 0;
      this.handlers.onReconnect();
    }

    const parser = createParser({ onEvent: this.handlers.onEvent });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      this.restartIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  private restartIdleTimer(): void {
    this.restartTimer(() => this.controller.abort(), IDLE_TIMEOUT_MS);
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
