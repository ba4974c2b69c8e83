import dayjs from 'dayjs';
import { toLocalDate } from '../dates.js';

const getCalendarRange = (day, unit) => ({
  startDate: toLocalDate(day.startOf(unit)),
  endDate: toLocalDate(day.endOf(unit)),
});

/** Returns the `{startDate, endDate}` of each range shortcut at `now`, by shortcut name. */
export const getShortcutRanges = (now) => {
  const today = dayjs(now);
  return {
    thisMonth: getCalendarRange(today, 'month'),
    lastMonth: getCalendarRange(today.subtract(1, 'month'), 'month'),
    thisYear: getCalendarRange(today, 'year'),
    lastYear: getCalendarRange(today.subtract(1, 'year'), 'year'),
  };
};
