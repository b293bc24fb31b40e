import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { assertExpectedSize, type FileCache } from '../offline/file-cache';

/** Keeps the key's extension, from which the iOS player determines the format. */
async function toFileName(key: string): Promise<string> {
  const extension = /^[^?#]*(\.\w{1,5})(?:[?#]|$)/.exec(key)?.[1] ?? '';
  return (await digestStringAsync(CryptoDigestAlgorithm.SHA256, key)) + extension;
}

/** Stores files in the document directory, because the system may empty the cache directory. */
export function createNativeFileCache(): FileCache {
  const directory = new Directory(Paths.document, 'lessons');

  async function findFile(key: string): Promise<File | undefined> {
    const file = new File(directory, await toFileName(key));
    return file.exists ? file : undefined;
  }

  /** Writes to a temporary file first, so that an interruption never leaves a partial file at `key`. */
  async function storeFile(key: string, writeFile: (temporaryFile: File) => unknown): Promise<File> {
    const temporaryName = `${randomUUID()}.partial`;
    try {
      await writeFile(new File(Paths.cache, temporaryName));
      directory.create({ intermediates: true, idempotent: true });
      const file = new File(directory, await toFileName(key));
      await new File(Paths.cache, temporaryName).move(file, { overwrite: true });
      return file;
    } catch (error) {
      const temporaryFile = new File(Paths.cache, temporaryName);
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  }

  return {
    isAvailable: true,
    readText: async (key) => (await findFile(key))?.text(),
    getFileUri: async (key) => (await findFile(key))?.uri,

    async writeText(key, text) {
      await storeFile(key, (file) => {
        file.create();
        file.write(text);
      });
    },

    async downloadFile(key, source, { signal, onProgress }) {
      const file = await storeFile(key, async (temporaryFile) => {
        await File.downloadFileAsync(source.url, temporaryFile, {
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        assertExpectedSize(source, temporaryFile.size);
      });
      return file.size;
    },

    async deleteFilesExcept(keys) {
      if (!directory.exists) return;
      const retainedNames = new Set(await Promise.all(keys.map(toFileName)));
      for (const entry of directory.list()) if (!retainedNames.has(entry.name)) entry.delete();
    },
  };
}
