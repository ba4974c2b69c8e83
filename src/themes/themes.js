/** The band colours of a pesticide label. They are the same in both themes. */
const TOX_COLORS = {
  red: { background: '#D50032', text: '#FFFFFF' },
  yellow: { background: '#F7E034', text: '#1F1C00' },
  blue: { background: '#1450BE', text: '#FFFFFF' },
  green: { background: '#00803A', text: '#FFFFFF' },
  none: { background: '#DDE3E2', text: '#2F3F3E' },
};

const fonts = {
  regular: 'DMSans-Regular',
  italic: 'DMSans-Italic',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

const GUTTER = 20;

const baseTheme = {
  fonts,
  toxColors: TOX_COLORS,
  radius: 6,
  gutter: GUTTER,
  /** The padded content column, narrower than a tablet's screen. */
  column: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: GUTTER },
  touchSize: 48,
  typography: {
    display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
    title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
    input: { fontFamily: fonts.regular, fontSize: 18 },
    row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
    paragraph: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  },
};

export const lightTheme = {
  ...baseTheme,
  isDark: false,
  colors: {
    background: '#FFFFFF',
    header: '#A5E3DA',
    strip: '#D2F0EB',
    card: '#E9F7F4',
    text: '#06393C',
    muted: '#335F5C',
    outline: '#5E8C88',
    divider: '#E1EAE9',
    action: '#0A4A4E',
    onAction: '#FFFFFF',
    success: '#1C6144',
    successSurface: '#E6F4EC',
    warning: '#6E4300',
    warningSurface: '#FDF2DF',
    error: '#A3221B',
    errorSurface: '#FCEBE9',
    scrim: '#06393C66',
  },
};

export const darkTheme = {
  ...baseTheme,
  isDark: true,
  colors: {
    background: '#0B1D1F',
    header: '#14403F',
    strip: '#163636',
    card: '#142C2E',
    text: '#E6F5F2',
    muted: '#A3C7C2',
    outline: '#6C9792',
    divider: '#213B3D',
    action: '#8FDDD1',
    onAction: '#06292B',
    success: '#92DBB4',
    successSurface: '#12332A',
    warning: '#F4CC8A',
    warningSurface: '#352A14',
    error: '#FFB1A8',
    errorSurface: '#3D1D1B',
    scrim: '#000000A6',
  },
};
