import { TOUR_NAMES } from '../../support/screenTour.js';
import { auditTour } from './auditTour.js';

const PAGE_OPTIONS = { width: 320, textScale: 1.5 };

describe('in Spanish, 320 wide, with text at 150%', () => {
  test.each(TOUR_NAMES)('the %s screens have no accessibility violation', async (tourName) => {
    expect(await auditTour(tourName, PAGE_OPTIONS)).toEqual([]);
  });
});
