import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSaver, OutgoingFile } from '../src/ports/file-saver';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'outgoing-files');
}

function removeTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}

async function writeChunks(file: File, chunks: OutgoingFile['chunks']): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export const phoneFileSaver: FileSaver = {
  target: 'shareSheet',
  async saveFile({ name, mediaType, chunks }) {
    const file = new File(getTemporaryDirectory(), name);
    try {
      await writeChunks(file, chunks);
      await shareAsync(file.uri, { mimeType: mediaType });
    } catch (error) {
      removeTemporaryFiles();
      throw error;
    }
    // On Android, `shareAsync` can resolve before the receiving app has opened the file.
    if (Platform.OS === 'ios') removeTemporaryFiles();
  },
  removeTemporaryFiles,
};
