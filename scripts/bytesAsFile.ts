import type { ByteSource } from '../lib/domain/csv/table';

export function bytesAsFile(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (start, length) => bytes.subarray(start, start + length) };
}
