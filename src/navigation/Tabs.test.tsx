import { screen } from '@testing-library/react-native';

import { disk, slowDown } from '@test/fakes/disk';
import { entry, favorite } from '@test/support/journal';
import { add, control, launch, tap, wait } from '@test/support/phone';

beforeEach(() =>
  launch({ entries: [entry('Soup', '2026-06-09T12:00')], favorites: [favorite('Kefir', 150, 90)] }),
);

async function statementsOf(work) {
  const statements = [];
  disk.connection.beforeStatement = (sql) => void statements.push(sql);
  await work();
  return [...statements];
}

test('a hidden tab reads nothing on a save, and has the entry when it returns', async () => {
  await tap('Favorites');
  const alone = await statementsOf(() => tap(/^Kefir,/));
  for (const tab of ['History', 'Settings', 'Favorites']) await tap(tab);
  expect(await statementsOf(() => tap(/^Kefir,/))).toEqual(alone);
  await tap('History');
  expect(screen.getAllByLabelText('Log again: Kefir')).toHaveLength(2);
});

test.each([0, 10, 20, 30, 40, 50, 60, 80])(
  'History that is opened %i ms into a slow save has the entry',
  async (delay) => {
    await tap('Favorites');
    slowDown(/./, 10);
    await tap(/^Kefir,/);
    await wait(delay);
    await tap('History');
    await wait(1000);
    expect(control('Log again: Kefir')).toBeOnTheScreen();
  },
);

test('the form closes only once the screen beneath has the entry', async () => {
  slowDown(/^SELECT/, 50);
  await add('Cake', '100', '400');
  while (screen.queryByRole('button', { name: 'Cancel' })) await wait(10);
  expect(control(/^Cake,/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
});

test('a save that was stored, though it reported a failure, is shown', async () => {
  await tap('Favorites');
  disk.connection.beforeStatement = (sql) => {
    if (sql !== 'COMMIT') return;
    disk.connection.db.exec(sql);
    throw new Error('disk I/O error');
  };
  await tap(/^Kefir,/);
  await tap('Today');
  expect(screen.getByLabelText(/^90 kcal eaten/)).toBeOnTheScreen();
});
