import { screen } from '@testing-library/react-native';

import { disk } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import { launch, tap, type, wait } from '@test/support/phone';

const shown = () => ['Oatmeal', 'Soup'].filter((name) => screen.queryByText(name));

beforeEach(async () => {
  await launch({
    entries: [entry('Oatmeal', '2026-06-09T08:00'), entry('Soup', '2026-06-08T12:00')],
  });
  await tap('History');
});

test('search waits 200 ms for the next letter', async () => {
  await type('Search entries', 'oat');
  await wait(199);
  expect(shown()).toEqual(['Oatmeal', 'Soup']);
  await wait(1);
  expect(shown()).toEqual(['Oatmeal']);
});

test('a late answer is never shown', async () => {
  disk.connection.beforeStatement = (sql) =>
    sql.includes('instr') && new Promise((done) => setTimeout(done, 1000));
  await type('Search entries', 'oat');
  await wait(200);
  await type('Search entries', 'soup');
  await wait(200);
  await wait(1000);
  expect(shown()).toEqual(['Oatmeal', 'Soup']);
  await wait(1000);
  expect(shown()).toEqual(['Soup']);
});
