import type { Permission, PermissionStatus } from '@/services/types';

export class FakePermission implements Permission {
  status: PermissionStatus = 'granted';
  /** What the user answers when the status is undetermined. */
  promptAnswer: PermissionStatus = 'granted';

  async getStatus() {
    return this.status;
  }

  async request() {
    if (this.status === 'undetermined') {
      this.status = this.promptAnswer;
    }
    return this.status;
  }
}
