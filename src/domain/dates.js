import dayjs from 'dayjs';

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export const toLocalDate = (date) => dayjs(date).format('YYYY-MM-DD');

/** Returns the local time of `date` as `HH:mm`. */
export const toLocalTime = (date) => dayjs(date).format('HH:mm');

/** Returns the instant of a local calendar day and time. */
export const parseLocalDateTime = (localDate, localTime = '00:00') =>
  dayjs(`${localDate}T${localTime}`).toDate();
