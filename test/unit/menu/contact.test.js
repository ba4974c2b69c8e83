import fc from 'fast-check';
import { buildMailtoUrl } from '../../../src/domain/contact.js';

const address = 'contacto@fitoteca.example';

const parseFields = (url) => Object.fromEntries(new URL(url).searchParams);

test('any single-line message arrives whole, and adds no header', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (body) => {
      const url = buildMailtoUrl({ address, subject: 'Asunto', body });
      expect(parseFields(url)).toEqual({ subject: 'Asunto', body });
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('line breaks in the body become CRLF', () => {
  const url = buildMailtoUrl({ address, subject: 'Asunto', body: 'a\nb\r\nc' });
  expect(parseFields(url).body).toBe('a\r\nb\r\nc');
});

test('a line break in the subject becomes a space', () => {
  const url = buildMailtoUrl({ address, subject: 'a\r\nBcc: b', body: 'c' });
  expect(parseFields(url).subject).toBe('a Bcc: b');
});
