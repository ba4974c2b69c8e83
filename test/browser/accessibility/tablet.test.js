import { TOUR_NAMES } from '../../support/screenTour.js';
import { auditTour } from './auditTour.js';

const PAGE_OPTIONS = { width: 768, locale: 'en-US', colorScheme: 'dark' };

describe('in English, 768 wide, in the dark theme', () => {
  test.each(TOUR_NAMES)('the %s screens have no accessibility violation', async (tourName) => {
    expect(await auditTour(tourName, PAGE_OPTIONS)).toEqual([]);
  });
});
