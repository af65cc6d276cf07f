export interface CalendarEvent {
  /** With `revision`, lets a calendar replace an earlier import of the same event. */
  id: string;
  revision: number;
  title: string;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  location: string;
  notes: string;
}

export interface Calendar {
  /** Offers the event to the user, who decides whether to save it. */
  addEvent(event: CalendarEvent): Promise<void>;
}
