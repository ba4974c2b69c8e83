import { z } from 'zod';
import { toLocalDate } from './dates.js';
import { createTextSchema } from './formFields.js';

/** The last local calendar day on which listing a brand is free. */
export const BRAND_OFFER_LAST_DAY = '2027-04-30';

export const REQUEST_TYPES = ['brand', 'correction'];

export const contactFormSchema = z.object({
  requestType: z.enum(REQUEST_TYPES),
  name: createTextSchema({ maxLength: 200, isRequired: true }),
  message: createTextSchema({ maxLength: 4000, isRequired: true }),
});

/** Tells whether the free brand offer is open on the device's calendar day at `now`. */
export const isBrandOfferOpen = (now) => toLocalDate(now) <= BRAND_OFFER_LAST_DAY;

/** Builds an RFC 6068 `mailto:` URL. The subject is one line, and the body's line breaks are CRLF. */
export const buildMailtoUrl = ({ address, subject, body }) => {
  const encodedSubject = encodeURIComponent(subject.replace(/\s+/g, ' '));
  const encodedBody = encodeURIComponent(body.replace(/\r\n|\r|\n/g, '\r\n'));
  return `mailto:${address}?subject=${encodedSubject}&body=${encodedBody}`;
};
