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

export type Reading = FileContents | Refusal | DateQuestion;

/** Told the share of a long job that is done. It lets the screen draw, and rejects to cancel. */
export type Pace = (share: number) => Promise<void>;

/** What a restore writes. Nothing is ever removed. */
export interface RestorePlan {
  newEntries: EntryRecord[];
  /** Later edits of entries that are stored. */
  editedEntries: EntryRecord[];
  alreadyThere: number;
  newFavorites: Favorite[];
  mergedFavorites: Favorite[];
  pastTargets: PastTarget[];
  reminders: PortableReminder[];
  settings: Partial<PortableSettings>;
}

export interface Summary {
  canRestore: boolean;
  headline: string;
  /** With the year, since a misread date shows here. */
  span: string | null;
  details: string[];
}

export interface Preview extends Summary {
  kind: 'preview';
  contents: FileContents;
}

/** What is known of a picked file before anything is written. */
export type Finding = Preview | Refusal | DateQuestion;
