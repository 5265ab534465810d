import type { PushGateway } from '@/services/types';

import { FakePermission } from './FakePermission';

export class FakePushGateway implements PushGateway {
  readonly permission = new FakePermission();
  readonly registeredTokens: string[] = [];
  readonly sentMessages: { userId: string; kind: string; body: string; path?: string }[] = [];
  isRefusing = false;

  async getToken() {
    return 'fake-push-token';
  }

  async register(token: string) {
    this.throwIfRefusing();
    this.registeredTokens.push(token);
  }

  async send(userId: string, kind: string, body: string, path?: string) {
    this.throwIfRefusing();
    this.sentMessages.push({ userId, kind, body, path });
  }

  private throwIfRefusing() {
    if (this.isRefusing) {
      throw new Error('FakePushGateway.isRefusing is true');
    }
  }
}
