import { eventsSchema, profileSchema } from '@dwindle/schemas';

const PROFILE_FIELDS = Object.keys(profileSchema.properties);
export const EVENT_COLLECTIONS = Object.keys(eventsSchema.properties);

/** Returns `{ drinkLogs, skips, ... }` with `getEvents(collection)` as each value. */
export function mapCollections(getEvents) {
  return Object.fromEntries(
    EVENT_COLLECTIONS.map(collection => [collection, getEvents(collection)])
  );
}

export function pickProfile(records) {
  return Object.fromEntries(PROFILE_FIELDS.map(field => [field, records[field]]));
}

export function createEmptyEvents() {
  return mapCollections(() => []);
}

export function createEmptyRecords() {
  return {
    plan: null,
    settings: {
      appearance: 'system',
      theme: 'peach',
      market: null,
      dayStartHour: 0,
      bedtime: '23:00',
      haptics: true,
      notifyCheckIn: false,
      checkInTime: '20:00',
      notifyMilestones: false,
      coachConsentAt: null,
    },
    drinks: [],
    goals: [],
    badges: [],
    estimates: [],
    activity: { lastOpenedDay: null, absences: [] },
    seenNotices: [],
    ...createEmptyEvents(),
  };
}
