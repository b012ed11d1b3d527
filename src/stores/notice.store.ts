import { create } from 'zustand';

export interface Notice {
  /** A newer notice on the same topic replaces the older. */
  topic: string;
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => void };
}

/** Oldest first. */
export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

const without = (topic: string): Notice[] =>
  useNotices.getState().notices.filter((notice) => notice.topic !== topic);

export function showNotice(notice: Notice): void {
  useNotices.setState({ notices: [...without(notice.topic), notice] });
}

export function dropNotice(topic: string): void {
  const notices = without(topic);
  if (notices.length < useNotices.getState().notices.length) useNotices.setState({ notices });
}
