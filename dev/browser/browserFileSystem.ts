import { type FileSystem } from '@/services/fileSystem/FileSystem';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Picks with a file input and shares by downloading. */
export const browserFileSystem: FileSystem = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async shareCsvFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
  // A browser keeps no copy of a picked or downloaded file for the app.
  removeCachedFiles: async () => undefined,
};
