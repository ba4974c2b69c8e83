import fc from 'fast-check';
import { parseDate } from '../../../catalog/read/parseDate.js';

test.each([
  ['2023-04-14', '2023-04-14'],
  ['2023/4/14', '2023-04-14'],
  ['2023-04-14 00:00:00', '2023-04-14'],
  ['14/04/2023 12:00 a. m.', '2023-04-14'],
  ['14.04.23', '2023-04-14'],
  ['14-04-2023', '2023-04-14'],
  ['14-abr.-23', '2023-04-14'],
  ['Apr 14, 2023', '2023-04-14'],
  ['30 DE MARZO DEL 2016', '2016-03-30'],
  ['03/01/91', '1991-01-03'],
  ['2019-09', '2019-09'],
  ['09/2019', '2019-09'],
  ['sep-19', '2019-09'],
  ['Septiembre de 2019', '2019-09'],
  ['2017', '2017'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseDate(text, 'dayFirst')).toBe(expected);
});

test.each([
  '2023-02-29',
  '2023-13',
  '2023-00',
  '2023-04-00',
  '23-04-14',
  '45030',
  '0223',
  '1 foo 2020',
])('rejects "%s"', (text) => {
  expect(parseDate(text, 'dayFirst')).toBeNull();
});

test.each([
  ['es-MX', 'dayFirst'],
  ['en-US', 'monthFirst'],
])('parses every date that the %s locale formats', (locale, order) => {
  const dates = fc.date({ min: new Date('1970'), max: new Date('2068'), noInvalidDate: true });
  const dateStyles = fc.constantFrom('short', 'medium', 'long');

  fc.assert(
    fc.property(dates, dateStyles, (date, dateStyle) => {
      const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });

      expect(parseDate(text, order)).toBe(date.toISOString().slice(0, 10));
    }),
    { seed: 5 },
  );
});
