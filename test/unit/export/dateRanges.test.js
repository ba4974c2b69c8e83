import { getShortcutRanges } from '../../../src/domain/export/dateRanges.js';

test.each([
  ['thisMonth', '2027-01-31T19:30', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2027-01-01T00:00', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31T12:00', '2028-02-01', '2028-02-29'],
  ['thisYear', '2027-12-31T23:59', '2027-01-01', '2027-12-31'],
  ['lastYear', '2028-02-29T12:00', '2027-01-01', '2027-12-31'],
])('%s at local time %s is %s to %s', (shortcut, localTime, startDate, endDate) => {
  expect(getShortcutRanges(new Date(localTime))[shortcut]).toEqual({ startDate, endDate });
});
