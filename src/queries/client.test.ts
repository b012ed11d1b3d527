import { QueryObserver } from '@tanstack/react-query';

import { queryClient, readAgain } from './client';

test('a first read that a write overtakes is made again', async () => {
  let stored = 'old';
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, stored));
  const screen = new QueryObserver(queryClient, { queryKey: ['slow'], queryFn });
  const leave = screen.subscribe(() => {});
  stored = 'new';
  readAgain();
  await jest.advanceTimersByTimeAsync(100);
  expect(screen.getCurrentResult().data).toBe('new');
  leave();
});
