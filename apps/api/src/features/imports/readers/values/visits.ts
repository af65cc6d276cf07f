import { MAX_REASON_LENGTH, MAX_VISIT_MINUTES, MINUTE_MS } from '@portal/domain';
import { InvalidRowError } from '../../errors';
import type { AppointmentRecord, SourceStatus } from '../../records';
import { exceedsLength, type SourceValue, toKeyword } from './text';

/** `unbooked` is a request or an empty slot, which is not imported. */
type VisitStatus = SourceStatus | 'unbooked';

/** The patterns match the output of `toKeyword`. */
const STATUS_PATTERNS: [VisitStatus, RegExp][] = [
  ['booked', /^(booked|sched(uled)?|(un|not)?confirmed|pending|tentative|planned|upcoming)$/],
  ['booked', /^(active|accepted|filled|future|new|leftmessage|remindersent)$/],
  ['arrived', /^(arrived|check(ed)?in|waiting|roomed|in(lobby|room|progress|session))$/],
  ['completed', /^(completed?|fulfilled|finished|check(ed)?out|seen|kept|attended|done)$/],
  ['cancelled', /^((late|patient|provider|office)?cancel(l?ed|lation)?|cancell?ed(by)?\w+)$/],
  ['cancelled', /^(canc|cx|cxl|deleted|bumped|enteredinerror)$/],
  ['no_show', /^(noshow(ed)?|ns|missed|dna|didnotattend)$/],
  ['unbooked', /^(proposed|requested|waitlist(ed)?|available|free|blocked|hold)$/],
];

const REMOTE_VISIT = /\b((tele)?phone|tele ?(health|med|medicine|visit)?|video|virtual|remote)\b/i;
const IN_PERSON_VISIT =
  /\b(in ?person|office|clinic|on ?site|face to face|walk ?in|ambulatory|outpatient)\b/i;

/** An unknown status rejects the row, because it could mean that the visit is canceled. */
export function readVisitStatus(value: SourceValue | undefined): VisitStatus | undefined {
  if (!value?.text) return undefined;
  const keyword = toKeyword(value.text);
  const status = STATUS_PATTERNS.find(([, pattern]) => pattern.test(keyword))?.[0];
  if (status) return status;
  throw new InvalidRowError(
    `${value.label} does not say whether the visit takes place. Use Booked, Arrived, Completed, Canceled or No show.`,
  );
}

/** A type such as "Follow-up" says nothing about where the visit happens. */
export function findVisitType(text = ''): AppointmentRecord['visitType'] {
  const words = text.replace(/[_-]/g, ' ');
  if (REMOTE_VISIT.test(words)) return 'phone';
  return IN_PERSON_VISIT.test(words) ? 'in_person' : undefined;
}

export function countMinutesBetween(startsAt: string, endsAt: string): number {
  return (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS;
}

/** `minutes` is NaN for an unreadable length. */
export function toVisitLength(minutes: number | undefined, warnings: string[]): number | undefined {
  if (minutes === undefined) return undefined;
  if (minutes >= 1 && minutes <= MAX_VISIT_MINUTES) return Math.round(minutes);
  warnings.push(`The visit's length is not 1 to ${MAX_VISIT_MINUTES} minutes and was left out.`);
  return undefined;
}

export function truncateReason(text: string | undefined, warnings: string[]): string | undefined {
  if (!text || !exceedsLength(text, MAX_REASON_LENGTH)) return text;
  warnings.push(`The reason was shortened to ${MAX_REASON_LENGTH} characters.`);
  return Array.from(text).slice(0, MAX_REASON_LENGTH).join('').trim();
}
