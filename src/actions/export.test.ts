import { cache } from '@test/fakes/files';
import { entry } from '@test/support/journal';
import { prepare } from '@test/support/stores';

import { exportJournal } from './export.actions';
import { startUp } from './startup.actions';

test("last week's report leaves an earlier day out of its count and its average", async () => {
  const entries = [
    entry('Soup', '2026-06-04T12:00', 400),
    entry('Roast', '2026-06-03T19:00', 3000),
  ];
  await prepare({ now: '2026-06-10T10:40Z', entries });
  await startUp();
  await exportJournal('week', 'pdf', new AbortController().signal);
  const [{ content }] = cache.shared;
  expect(content).toContain('1 entry on 1 day');
  expect(content).toContain('Average: 400 kcal per day');
});
