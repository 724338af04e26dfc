import type { SecureStorage } from '@/services/SecureStorage';

import type { FakeDisk } from './FakeDisk';

export class FakeSecureStorage implements SecureStorage {
  constructor(private readonly disk: FakeDisk) {}

  async getItem(key: string): Promise<string | null> {
    return this.disk.readValue<string>(`secureStorage/${key}`) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.disk.writeValue(`secureStorage/${key}`, value);
  }

  deleteItem(key: string): Promise<void> {
    return this.disk.deleteValue(`secureStorage/${key}`);
  }
}
