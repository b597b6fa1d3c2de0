import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, `YYYY-MM-DD`. It never passes through UTC and compares as a string. */
export type IsoDate = string;

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

export function formatIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight of `date`. */
export function parseIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

/** Returns the local instant of `time` (`HH:mm`) on `date`. */
export function combineDateAndTime(date: IsoDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns `time` (`HH:mm`) on an arbitrary date that has no clock change in any time zone. */
export function parseTimeOfDay(time: string): Date {
  return combineDateAndTime('2001-01-10', time);
}

export function formatTimeOfDay(date: Date): string {
  return formatISO(date, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

export function isValidIsoDate(text: string): boolean {
  const match = ISO_DATE_PATTERN.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return formatIsoDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
