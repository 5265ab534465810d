import type { Permission, PermissionStatus } from '@/services/types';

export class FakePermission implements Permission {
  status: PermissionStatus = 'granted';

  async getStatus() {
    return this.status;
  }

  async request() {
    if (this.status === 'undetermined') {
      this.status = 'granted';
    }
    return this.status;
  }
}
