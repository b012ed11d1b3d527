import type { EntryRecord, Favorite, PastTarget, Reminder } from './journal.types';
import type { Settings } from './settings.types';
import type { DateOrder, DayKey } from './time.types';

/** Without what is tied to one device. */
export type PortableSettings = Omit<Settings, 'lastNudgeDay'>;
export type PortableReminder = Omit<Reminder, 'notificationId'>;

/** Everything that the user made or set. */
export interface Journal {
  entries: EntryRecord[];
  favorites: Favorite[];
  pastTargets: PastTarget[];
  reminders: PortableReminder[];
  settings: PortableSettings;
}

export interface Unreadable {
  /** Such as "Line 7" or "Entry 12". */
  place: string;
  cause: string;
}

export interface BackupContents extends Journal {
  kind: 'backup';
  /** The day it was made, where it was made. */
  madeOn: DayKey;
  unreadable: Unreadable[];
}

export interface CsvContents {
  kind: 'csv';
  entries: EntryRecord[];
  unreadable: Unreadable[];
}

export type FileContents = BackupContents | CsvContents;

export interface Refusal {
  kind: 'refused';
  message: string;
}

/** A CSV's dates can be read in more than one order. */
export interface DateQuestion {
  kind: 'question';
  example: string;
  choices: { order: DateOrder; day: DayKey }[];
}

export type ParsedFile = FileContents | Refusal | DateQuestion;

/** Told the share of a long job that is done. It lets the screen draw, and rejects to cancel. */
export type Pace = (share: number) => Promise<void>;

/** What becomes of each entry of a file. No stored entry is ever removed. */
export interface EntryPlan {
  newEntries: EntryRecord[];
  /** Later edits of entries that are stored. */
  editedEntries: EntryRecord[];
  /** Stored entries that came from a CSV, with what a CSV leaves out. */
  completedEntries: EntryRecord[];
  /** Stored entries that differ from the file's, and stay as they are. */
  keptEntries: EntryRecord[];
  alreadyThere: number;
  isFromOtherZone: boolean;
}

export interface FavoritePlan {
  newFavorites: Favorite[];
  editedFavorites: Favorite[];
  /** Stored favorites that go, since an edit gives them the name and portion of another. */
  absorbedFavorites: Favorite[];
}

export interface RestorePlan extends EntryPlan, FavoritePlan {
  pastTargets: PastTarget[];
  reminders: PortableReminder[];
  settings: Partial<PortableSettings>;
}

export interface SummaryDetail {
  title: string;
  /** The first few of the things that the title counts. */
  names: string[];
}

export interface Summary {
  canRestore: boolean;
  headline: string;
  /** With the year, since a misread date shows here. */
  span: string | null;
  /** The first few new entries. */
  names: string[];
  details: SummaryDetail[];
}

export interface Preview extends Summary {
  kind: 'preview';
  contents: FileContents;
}

/** With the file's bytes, since the app's copy of it is gone by the time of the answer. */
export interface OpenQuestion extends DateQuestion {
  bytes: Uint8Array;
}

/** What is known of a picked file before anything is written. */
export type Finding = Preview | Refusal | OpenQuestion;
