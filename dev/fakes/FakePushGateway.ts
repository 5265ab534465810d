import type { PushGateway, PushOptions } from '@/services/types';

import { FakePermission } from './FakePermission';

interface SentMessage extends Partial<PushOptions> {
  userId: string;
  kind: string;
  body: string;
}

export class FakePushGateway implements PushGateway {
  readonly permission = new FakePermission();
  readonly registeredTokens: string[] = [];
  readonly sentMessages: SentMessage[] = [];
  isRefusing = false;

  async getToken() {
    return 'fake-push-token';
  }

  async register(token: string) {
    this.throwIfRefusing();
    this.registeredTokens.push(token);
  }

  async send(userId: string, kind: string, body: string, options?: PushOptions) {
    this.throwIfRefusing();
    this.sentMessages.push({ userId, kind, body, ...options });
  }

  private throwIfRefusing() {
    if (this.isRefusing) {
      throw new Error('FakePushGateway.isRefusing is true');
    }
  }
}
