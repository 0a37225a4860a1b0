import { openTestConnection, openTestDatabase } from '@tests/support/openTestDatabase';

import { readBuiltContent } from '../../../../scripts/content/readBuiltContent';
import { getContentVersion, replaceDownloadedContent } from '../downloadedContentRepository';

it('keeps the previous download if storing the next one fails', async () => {
  const content = readBuiltContent();
  const connection = await openTestConnection();
  const database = await openTestDatabase({ connection });
  const storeVersion = (version: number) =>
    database.write((context) =>
      replaceDownloadedContent(
        context,
        { ...content, manifest: { ...content.manifest, version } },
        1,
      ),
    );
  await storeVersion(2);
  connection.failStatements(/^insert/);

  await expect(storeVersion(3)).rejects.toThrow();

  expect(await database.read((context) => getContentVersion(context, 1))).toBe(2);
});
