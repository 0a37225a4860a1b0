import { type PickedFile } from '@/services/fileSystem/FileSystem';

import { pressButton } from './interactions';
import { renderApp, type RenderOptions } from './renderApp';

/** Launches the app on the import screen and picks `file`. Every later pick returns it too. */
export async function renderImport(file: PickedFile | null, options?: RenderOptions) {
  const app = await renderApp({ ...options, path: 'import' });
  app.fileSystem.pickFile.mockResolvedValue(file);
  await pressButton('Choose a file');
  return app;
}
