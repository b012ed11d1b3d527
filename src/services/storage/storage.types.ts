import type { DayTotal, Entry, Favorite, Reminder } from '@/types/journal.types';
import type { Settings } from '@/types/settings.types';
import type { DayKey, DayRange } from '@/types/time.types';

export interface EntryQuery {
  /** By the instant eaten, then `createdAt`, then id. */
  order: 'newest' | 'oldest';
  range?: DayRange;
  /** Matches names that hold every word, whatever its case and accents. */
  search?: string;
  /** The last entry of the page before. */
  after?: Entry;
  limit?: number;
}

export interface EntryRepository {
  get(id: string): Promise<Entry | undefined>;
  list(query: EntryQuery): Promise<Entry[]>;
  count(range?: DayRange): Promise<number>;
  /** One for each day with entries, oldest first. */
  totals(range?: DayRange): Promise<DayTotal[]>;
  totalsOn(days: DayKey[]): Promise<DayTotal[]>;
  loggedDays(after: DayKey | undefined, limit: number): Promise<DayKey[]>;
  /** Also restores a deleted entry. */
  insert(entry: Entry): Promise<void>;
  update(entry: Entry): Promise<void>;
  remove(id: string): Promise<void>;
  /** Makes every day key that of `zone`. Does nothing if they are already. */
  moveToZone(zone: string): Promise<void>;
}

export interface FavoriteRepository {
  list(): Promise<Favorite[]>;
  get(id: string): Promise<Favorite | undefined>;
  put(favorite: Favorite): Promise<void>;
  remove(id: string): Promise<void>;
  countUse(id: string, change: 1 | -1, lastUsedAt: string | null): Promise<void>;
}

export interface ReminderRepository {
  list(): Promise<Reminder[]>;
  put(reminder: Reminder): Promise<void>;
}

export interface SettingsRepository {
  read(): Settings;
  write(settings: Settings): void;
  clear(): void;
}

export interface Repositories {
  entries: EntryRepository;
  favorites: FavoriteRepository;
  reminders: ReminderRepository;
}

export type Work<T> = (repositories: Repositories) => Promise<T>;

/** Runs one piece of work at a time, in the order given. */
export interface JournalStorage {
  read<T>(work: Work<T>): Promise<T>;
  /** All of it is stored or, when this rejects, none of it. */
  write<T>(work: Work<T>): Promise<T>;
  erase(): Promise<void>;
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the repositories use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export type OpenFailure = 'newer-version' | 'other-tab' | 'unreadable';

export class OpenError extends Error {
  constructor(readonly reason: OpenFailure) {
    super(`The journal could not be opened: ${reason}`);
  }
}
