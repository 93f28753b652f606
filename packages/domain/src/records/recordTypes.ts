import type * as v from 'valibot';
import { getMonth, getUkDate } from '../calendar';
import { addressSchema, type Address } from './address';
import { badgeSchema, type Badge } from './badge';
import { foodEntrySchema, type FoodEntry } from './foodEntry';
import {
  habitTickSchema,
  weeklyFocusSchema,
  type HabitTick,
  type WeeklyFocus,
} from './habits';
import { messageSchema, type Message } from './message';
import { profileSchema, type Profile } from './profile';
import { savedFoodSchema, type SavedFood } from './savedFood';
import { weighInSchema, type WeighIn } from './weighIn';

export interface RecordByType {
  messages: Message;
  profile: Profile;
  addresses: Address;
  foodEntries: FoodEntry;
  customFoods: SavedFood;
  favoriteFoods: SavedFood;
  weeklyFocus: WeeklyFocus;
  habitTicks: HabitTick;
  badges: Badge;
  weighIns: WeighIn;
}
export type RecordType = keyof RecordByType;

/** In flush order: a message is never queued behind a weight import. */
export const RECORD_TYPES: readonly RecordType[] = [
  'messages',
  'profile',
  'addresses',
  'foodEntries',
  'customFoods',
  'favoriteFoods',
  'weeklyFocus',
  'habitTicks',
  'badges',
  'weighIns',
];

interface RecordDefinition<TRecord> {
  schema: v.GenericSchema<TRecord>;
  /** Returns a month or "all". Every version of a record has one partition. */
  getPartition(record: TRecord): string;
  /** The order in which records are listed; null keeps the order of saving. */
  compare: ((left: TRecord, right: TRecord) => number) | null;
}

const SINGLE_PARTITION = 'all';

/** UK time gives every phone the same month, whatever its time zone. */
function getUkMonth(timestampMs: number): string {
  return getMonth(getUkDate(timestampMs));
}

/** Compares code units. On Hermes, localeCompare calls into the OS. */
function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function compareByCreation(
  left: FoodEntry | SavedFood,
  right: FoodEntry | SavedFood,
): number {
  return left.createdAt - right.createdAt || compareStrings(left.id, right.id);
}

export const RECORD_DEFINITIONS: {
  [T in RecordType]: RecordDefinition<RecordByType[T]>;
} = {
  messages: {
    schema: messageSchema,
    getPartition: message => getUkMonth(message.sentAt),
    compare: null,
  },
  profile: {
    schema: profileSchema,
    getPartition: () => SINGLE_PARTITION,
    compare: null,
  },
  addresses: {
    schema: addressSchema,
    getPartition: () => SINGLE_PARTITION,
    compare: null,
  },
  foodEntries: {
    schema: foodEntrySchema,
    getPartition: entry => getMonth(entry.date),
    compare: (left, right) =>
      compareStrings(left.date, right.date) || compareByCreation(left, right),
  },
  customFoods: {
    schema: savedFoodSchema,
    getPartition: customFood => getUkMonth(customFood.createdAt),
    compare: compareByCreation,
  },
  favoriteFoods: {
    schema: savedFoodSchema,
    getPartition: () => SINGLE_PARTITION,
    compare: compareByCreation,
  },
  weeklyFocus: {
    schema: weeklyFocusSchema,
    getPartition: focus => getMonth(focus.weekStart),
    compare: (left, right) => compareStrings(left.weekStart, right.weekStart),
  },
  habitTicks: {
    schema: habitTickSchema,
    getPartition: tick => getMonth(tick.date),
    compare: (left, right) => compareStrings(left.id, right.id),
  },
  badges: {
    schema: badgeSchema,
    getPartition: () => SINGLE_PARTITION,
    compare: (left, right) => left.earnedAt - right.earnedAt,
  },
  weighIns: {
    schema: weighInSchema,
    getPartition: weighIn => getUkMonth(weighIn.recordedAt),
    compare: (left, right) =>
      compareStrings(left.date, right.date) ||
      left.recordedAt - right.recordedAt,
  },
};
