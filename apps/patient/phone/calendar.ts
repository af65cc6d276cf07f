// Only this entry point opens the editor without a calendar, whose lookup needs a permission.
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../src/ports/calendar';

/** On earlier versions, the system's event editor needs access to the whole calendar. */
const MIN_IOS_VERSION = 17;

export function createPhoneCalendar(): Calendar | undefined {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION) return undefined;
  return {
    async addEvent({ title, startsAt, endsAt, timeZone, location, notes }) {
      const dates = { startDate: new Date(startsAt), endDate: new Date(endsAt) };
      await createEventInCalendarAsync({ ...dates, title, timeZone, location, notes });
    },
  };
}
