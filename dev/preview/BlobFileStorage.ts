import type { FileStorage } from '~/services/storage/FileStorage';

/** Holds files as blob URLs, which last until the page is reloaded. */
export class BlobFileStorage implements FileStorage {
  private readonly urls = new Map<string, string>();

  getUri(fileName: string): string {
    return this.urls.get(fileName) ?? '';
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.urls.has(fileName);
  }

  async importFile(sourceUri: string, fileName: string): Promise<void> {
    this.urls.set(fileName, sourceUri);
  }

  async removeFile(fileName: string): Promise<void> {
    this.urls.delete(fileName);
  }

  async removeAllFiles(): Promise<void> {
    this.urls.clear();
  }
}
