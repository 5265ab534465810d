import type { Coordinates, LocationProvider } from '@/services/types';

import { FakePermission } from './FakePermission';

export class FakeLocation implements LocationProvider {
  readonly permission = new FakePermission();
  /** Null makes `getPosition` reject. */
  position: Coordinates | null = { lat: 30.2672, lng: -97.7431 };

  async getPosition() {
    if (this.position === null) {
      throw new Error('FakeLocation.position is null');
    }
    return this.position;
  }
}
