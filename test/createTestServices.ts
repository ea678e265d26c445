import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from './createMemoryStorage';

export function createTestServices(storage = createMemoryStorage()) {
  return {
    storage,
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    share: { shareText: jest.fn().mockResolvedValue(undefined) },
    appearance: { setTheme: jest.fn() },
    createId: randomUUID,
    getCurrentTime: () => new Date(2027, 0, 10, 12),
  };
}
