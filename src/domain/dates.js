import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export const toLocalDate = (date) => dayjs(date).format('YYYY-MM-DD');

/** Returns the local time of `date` as `HH:mm`. */
export const toLocalTime = (date) => dayjs(date).format('HH:mm');

/** Returns the instant of a local calendar day and time. */
export const parseLocalDateTime = (localDate, localTime = '00:00') => {
  const [year, month, day] = localDate.split('-');
  const [hours, minutes] = localTime.split(':');
  return new Date(year, month - 1, day, hours, minutes);
};

/** Adds elapsed time, rounded up to a minute. A daylight-saving change shifts the clock time. */
export const addElapsedHours = (date, hours) =>
  new Date(date.getTime() + Math.ceil(hours * 60) * MINUTE_MS);

/** Adds local calendar days. The clock time is kept across a daylight-saving change. */
export const addCalendarDays = (date, days) => {
  const result = new Date(date);
  result.setDate(date.getDate() + days);
  return result;
};

/**
 * Returns the latest instant that a local day and time can denote: the following midnight when
 * `localTime` is absent, and the second occurrence of a time that daylight saving repeats.
 */
export const getEndInstant = (localDate, localTime) => {
  if (!localTime) return addCalendarDays(parseLocalDateTime(localDate), 1);
  const instant = parseLocalDateTime(localDate, localTime);
  const oneHourLater = addElapsedHours(instant, 1);
  return oneHourLater.getHours() === instant.getHours() ? oneHourLater : instant;
};

/** Returns the `YYYY-MM-DD` day that is `days` after `localDate`, in any time zone. */
export const shiftLocalDate = (localDate, days) =>
  new Date(Date.parse(localDate) + days * DAY_MS).toISOString().slice(0, 10);
