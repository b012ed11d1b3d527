// What a restore will do, and has done, in words.
import type {
  PortableReminder,
  PortableSettings,
  RestorePlan,
  Summary,
  SummaryDetail,
} from '@/types/backup.types';
import type { EntryRecord, Food } from '@/types/journal.types';
import type { Calendar } from '@/types/time.types';

import { portionLabel } from '../food';
import { MEALS } from '../meals';
import { plural } from '../plural';
import { dateLabel, fullDateLabel, timeLabel } from '../time/labels';
import { dayOf } from '../time/zone';
import { changesAnything, daysOf, entriesToStore } from './planRestore';

const NAMED_ENTRIES = 3;
const NAMED_OTHERS = 8;
const OTHER_ZONE = "The file's times are read as those of the time zone where it was made";

const entries = (count: number): string => plural(count, 'entry', 'entries');
const favorites = (count: number): string => plural(count, 'favorite');

function foodName(food: Food): string {
  const calories = food.calories === null ? '' : `, ${food.calories} kcal`;
  return `${food.name}, ${portionLabel(food)}${calories}`;
}

/** Only a setting that is at its default is taken, so none of these is being switched off. */
function settingNames(settings: Partial<PortableSettings>): string[] {
  const names: Record<keyof PortableSettings, string> = {
    dailyTarget: `Daily target: ${settings.dailyTarget} kcal`,
    theme: `Theme: ${settings.theme}`,
    visibleColumns: 'The meals and columns shown on Today',
    sectionOrder: "The order of Today's sections",
    goalNudgeEnabled: 'Goal nudge: on',
    goalNudgePercent: `Nudge threshold: ${settings.goalNudgePercent}%`,
  };
  return Object.entries(names).flatMap(([key, name]) => (key in settings ? name : []));
}

function firstFew<Row>(rows: Row[], nameOf: (row: Row) => string, most: number): string[] {
  const rest = rows.length > most ? [`and ${rows.length - most} more`] : [];
  return [...rows.slice(0, most).map(nameOf), ...rest];
}

/** Makes the details of one kind of row. No rows give no detail. */
function detailOf<Row>(nameOf: (row: Row) => string, most = NAMED_OTHERS) {
  return (rows: Row[], title: (count: number) => string): SummaryDetail[] =>
    rows.length > 0 ? [{ title: title(rows.length), names: firstFew(rows, nameOf, most) }] : [];
}

export function summaryOf(plan: RestorePlan, calendar: Calendar): Summary {
  const { newEntries, alreadyThere } = plan;
  const entryName = (entry: EntryRecord): string =>
    `${dateLabel(dayOf(entry.eatenAt, calendar.zone), calendar)}: ${foodName(entry)}`;
  const reminderName = ({ mealType, time, enabled }: PortableReminder): string =>
    `${MEALS[mealType].name} at ${timeLabel(time, calendar)}${enabled ? ', with a reminder' : ''}`;
  const ofEntries = detailOf(entryName, NAMED_ENTRIES);
  const ofFavorites = detailOf(foodName);
  const remarks = [
    ...(alreadyThere > 0 ? [`${entries(alreadyThere)} already in your journal`] : []),
    ...(plan.isFromOtherZone ? [OTHER_ZONE] : []),
  ];

  const canRestore = changesAnything(plan);
  const none = canRestore ? 'No entries to add' : 'Nothing to add';
  const days = [...daysOf(newEntries, calendar.zone)].sort();
  const ends = new Set([...days.slice(0, 1), ...days.slice(-1)]);
  return {
    canRestore,
    headline: newEntries.length > 0 ? `${entries(newEntries.length)} to add` : none,
    span: [...ends].map((day) => fullDateLabel(day, calendar)).join(' – ') || null,
    names: firstFew(newEntries, entryName, NAMED_ENTRIES),
    details: [
      ofEntries(plan.editedEntries, (n) => `${entries(n)} to update with a later edit`),
      ofEntries(plan.completedEntries, (n) => `${entries(n)} to gain label figures or a measure`),
      ofEntries(plan.keptEntries, (n) =>
        n === 1
          ? '1 entry differs in the file, and yours is kept'
          : `${n} entries differ in the file, and yours are kept`,
      ),
      ofFavorites(plan.newFavorites, (n) => `${favorites(n)} to add`),
      ofFavorites(plan.editedFavorites, (n) => `${favorites(n)} to update`),
      ofFavorites(plan.absorbedFavorites, (n) => `${favorites(n)} to merge with another`),
      detailOf(String)(settingNames(plan.settings), (n) => `${plural(n, 'setting')} to take over`),
      detailOf(reminderName)(plan.reminders, (n) => `${plural(n, 'meal time')} to take over`),
      remarks.map((title) => ({ title, names: [] })),
    ].flat(),
  };
}

export function resultOf(plan: RestorePlan): string {
  const entryCount = entriesToStore(plan).length;
  const favoriteCount =
    plan.newFavorites.length + plan.editedFavorites.length || plan.absorbedFavorites.length;
  const parts = [
    ...(entryCount > 0 ? [entries(entryCount)] : []),
    ...(favoriteCount > 0 ? [favorites(favoriteCount)] : []),
  ];
  if (parts.length > 0) return `Restored ${parts.join(' and ')}`;
  return changesAnything(plan) ? 'Restored your settings' : 'Nothing to add';
}
