import { prepare, toast } from '@test/support/stores';

import { dismissToast, showToast } from './toast.store';

const show = (kind, message) => showToast({ kind, message });

function readAll() {
  const messages = [];
  for (; toast(); dismissToast(toast())) messages.push(toast().message);
  return messages;
}

beforeEach(() => prepare());

test("a notice waits for a deletion's Undo, and an error only interrupts it", () => {
  show('deletion', 'Deleted');
  show('notice', 'Logged');
  show('error', 'Failed');
  expect(readAll()).toEqual(['Failed', 'Deleted', 'Logged']);
});

test('a notice that was seen does not come back', () => {
  show('notice', 'Logged');
  show('deletion', 'Deleted');
  expect(readAll()).toEqual(['Deleted']);
});
