import { readFile } from 'node:fs/promises';

/** The text of a backup that is made in Settings. */
export async function backUp(app) {
  await app.tab('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(app.row('Back up')),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** `content` is text, bytes, or the `path` of a file on disk. */
export async function chooseFile(app, content, details = {}) {
  const { button = 'Restore from a file', name = 'journal.txt', mimeType = 'text/plain' } = details;
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles(content.path ?? { name, mimeType, buffer: Buffer.from(content) });
}
