/** The form values that booking, confirming and moving share. */
export interface Slot {
  providerId: string;
  /** Empty until a valid day and time are chosen. */
  startsAt: string;
  durationMinutes: number;
  allowOverlap: boolean;
}
