import type {
  DayTotal,
  Entry,
  EntryRecord,
  Favorite,
  Food,
  PastTarget,
  Reminder,
} from '@/types/journal.types';
import type { Settings } from '@/types/settings.types';
import type { DayKey, DayRange } from '@/types/time.types';

export interface EntryQuery {
  /** By the instant eaten, then `createdAt`, then id. */
  order: 'newest' | 'oldest';
  range?: DayRange;
  /** Matches names that hold every word, whatever its case, accents and punctuation. */
  search?: string;
  /** The last entry of the page before. */
  after?: EntryRecord;
  limit?: number;
}

export interface EntryRepository {
  list(query: EntryQuery): Promise<Entry[]>;
  /**
   * Of the `limit` entries last added or edited, the latest for each name, measure name and
   * whether it has calories. Latest first.
   */
  latestFoods(limit: number): Promise<(Food & { updatedAt: string })[]>;
  count(range?: DayRange): Promise<number>;
  /** One for each day with entries, oldest first. */
  totals(range?: DayRange): Promise<DayTotal[]>;
  totalsOn(days: DayKey[]): Promise<DayTotal[]>;
  /** The unbroken stretches of logged days, oldest first. */
  runs(): Promise<DayRange[]>;
  /** How many logged days lie in none of `ranges`, which are in order. It stops at `limit`. */
  countDaysOutside(ranges: DayRange[], limit: number): Promise<number>;
  /** Adds, edits and restores alike. */
  put(records: EntryRecord[]): Promise<void>;
  /** Resolves to the entries that were there. */
  remove(ids: string[]): Promise<Entry[]>;
}

export interface FavoriteRepository {
  list(): Promise<Favorite[]>;
  get(id: string): Promise<Favorite | undefined>;
  put(favorites: Favorite[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface ReminderRepository {
  list(): Promise<Reminder[]>;
  put(reminders: Reminder[]): Promise<void>;
}

export interface TargetRepository {
  /** Oldest first. */
  list(): Promise<PastTarget[]>;
  put(targets: PastTarget[]): Promise<void>;
  removeFrom(day: DayKey): Promise<void>;
}

/** Single facts about the journal as a whole. */
export interface MetaRepository {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
}

/** Where a platform keeps the settings' JSON. */
export interface SettingsRow {
  get(): string | undefined;
  set(json: string): void;
  clear(): void;
  /** Brings back a write that was lost when the app was killed. Resolves to whether it did. */
  recover(): Promise<boolean>;
}

export interface SettingsRepository extends Pick<SettingsRow, 'clear' | 'recover'> {
  read(): Settings;
  write(settings: Settings): void;
}

export interface Repositories {
  entries: EntryRepository;
  favorites: FavoriteRepository;
  reminders: ReminderRepository;
  targets: TargetRepository;
  meta: MetaRepository;
}

export type Work<T> = (repositories: Repositories) => Promise<T>;

/** Runs one piece of work at a time, in the order given. */
export interface JournalStorage {
  read<T>(work: Work<T>): Promise<T>;
  /**
   * All of it is stored or, when this rejects, none of it. Every day key is first made that of
   * `zone`, so that they are never mixed.
   */
  write<T>(zone: string, work: Work<T>): Promise<T>;
  erase(): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  executeAsync<Row>(params: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<SqlStatement>;
  closeAsync(): Promise<void>;
}

export type OpenFailure = 'newer-version' | 'other-tab' | 'unreadable';

export class OpenError extends Error {
  constructor(
    readonly reason: OpenFailure,
    options?: ErrorOptions,
  ) {
    super(`The journal could not be opened: ${reason}`, options);
  }
}
