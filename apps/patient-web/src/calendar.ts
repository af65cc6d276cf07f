import type { Calendar } from '@portal/patient/src/ports/calendar';
import { ICalCalendar } from 'ical-generator';
import { downloadBlob } from './file-saver';

export const browserCalendar: Calendar = {
  addEvent({ id, revision, title, startsAt, endsAt, location, notes }) {
    const calendar = new ICalCalendar();
    // Times are written in UTC, which needs no VTIMEZONE component.
    calendar.createEvent({
      id,
      sequence: revision,
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary: title,
      location,
      description: notes,
    });
    downloadBlob('appointment.ics', new Blob([calendar.toString()], { type: 'text/calendar' }));
    return Promise.resolve();
  },
};
