import type { Destination, SystemApps } from '@/services/types';

export class FakeSystemApps implements SystemApps {
  readonly destinations: Destination[] = [];
  settingsOpenCount = 0;

  constructor(private readonly report: (text: string) => void) {}

  async openDirections(destination: Destination) {
    this.destinations.push(destination);
    this.report(`Directions to ${destination.name}`);
  }

  async openSettings() {
    this.settingsOpenCount += 1;
    this.report('Settings');
  }
}
