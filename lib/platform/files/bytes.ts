import { type File, FileMode } from 'expo-file-system';
import type { ByteSource } from '../../domain/csv/table';

export function bytesOf(file: File): ByteSource {
  const { size } = file;
  return {
    size,
    async read(start, length) {
      // Reads are synchronous, so this is the screen's chance to draw between two of them.
      await new Promise((resolve) => setTimeout(resolve));
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.min(length, size - start));
      } finally {
        handle.close();
      }
    },
  };
}

/** Through a handle, since on iOS `File.write` appends with a call that crashes when the disk is full. */
export function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
