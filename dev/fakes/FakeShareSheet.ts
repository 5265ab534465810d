import type { ShareSheet, TextFile } from '@/services/types';

export class FakeShareSheet implements ShareSheet {
  readonly texts: string[] = [];
  readonly files: TextFile[] = [];

  constructor(private readonly report: (text: string) => void) {}

  async shareText(text: string) {
    this.texts.push(text);
    this.report(`Share ${text}`);
  }

  async shareFile(file: TextFile) {
    this.files.push(file);
    this.report(`Share ${file.name}`);
  }
}
