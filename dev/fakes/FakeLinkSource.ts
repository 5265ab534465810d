import type { LinkSource } from '@/services/types';

export class FakeLinkSource implements LinkSource {
  launchUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  createUrl(path: string) {
    return `dinkline://${path}`;
  }

  async getLaunchUrl() {
    return this.launchUrl;
  }

  subscribe(listener: (url: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  openUrl(url: string) {
    this.listeners.forEach((listener) => listener(url));
  }
}
