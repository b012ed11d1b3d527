import { read } from '@/queries/read';
import { entry } from '@test/support/journal';
import { prepare } from '@test/support/stores';

import { saveFromForm } from './form.actions';
import { logAgain } from './log.actions';
import { startUp } from './startup.actions';

const NOW = '2026-06-10T10:40:00.000Z';
const oats = entry('Oats', '2026-06-09T08:00');
const listed = () => read(({ entries }) => entries.list({ order: 'oldest', limit: 9 }));

async function start(setup = {}) {
  await prepare({ now: NOW, entries: [oats], ...setup });
  await startUp();
}

describe('a correction of the calories', () => {
  async function corrected(setup?) {
    await start(setup);
    const [edited] = await listed();
    const { mealType, eatenAt } = edited;
    const food = { ...edited, calories: 230 };
    await saveFromForm([{ food, mealType, instant: Date.parse(eatenAt), edited }]);
    return listed();
  }

  test('keeps the time of creation, which orders the foods of one minute', async () => {
    expect(await corrected()).toMatchObject([{ createdAt: oats.createdAt, updatedAt: NOW }]);
  });

  test('in another zone keeps the time as it was logged', async () => {
    expect(await corrected({ zone: 'Asia/Tokyo' })).toMatchObject([
      { calories: 230, eatenAt: '2026-06-09T08:00:00+02:00' },
    ]);
  });

  test('on a clock set back is still the later edit', async () => {
    expect(await corrected({ now: '2020-01-01T00:00Z' })).toMatchObject([
      { calories: 230, updatedAt: '2026-06-09T06:00:00.001Z' },
    ]);
  });
});

test('a breakfast that is logged again at noon is eaten now, and is still a breakfast', async () => {
  await start();
  await logAgain(oats);
  expect(await listed()).toMatchObject([
    oats,
    { name: 'Oats', eatenAt: '2026-06-10T12:40:00+02:00', mealType: 'breakfast' },
  ]);
});
