/** The side of the square coordinate system of `BRAND_MARK_PATHS`. */
export const BRAND_MARK_SIZE = 48;

/** Filled SVG paths of a seedling that grows from an open book. The app icon is drawn from them. */
export const BRAND_MARK_PATHS = {
  leftPage: 'M4 28C10.5 27 17.5 28.2 22.7 32.6V45C17.5 41 10.5 40 4 41Z',
  rightPage: 'M44 28C37.5 27 30.5 28.2 25.3 32.6V45C30.5 41 37.5 40 44 41Z',
  seedling:
    'M22.7 28.6V23.6C14.5 24.2 9.5 19.5 9.2 11.2C15.6 10.8 20.4 13.2 22.8 17.8' +
    'C23.2 8.2 29.6 2.6 40 3C40.2 13.6 34.8 19.8 25.3 20.4V28.6L24 29.7Z',
};
