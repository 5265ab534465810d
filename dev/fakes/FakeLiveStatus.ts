import type { LiveStatus, LiveStatusContent } from '@/services/types';

export class FakeLiveStatus implements LiveStatus {
  /** Every state shown so far, with null for each time that it was hidden. */
  readonly states: (LiveStatusContent | null)[] = [];

  async show(content: LiveStatusContent) {
    this.states.push(content);
  }

  async hide() {
    this.states.push(null);
  }
}
