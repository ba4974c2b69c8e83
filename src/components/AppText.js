import { Text } from 'react-native';
import mapValues from 'lodash-es/mapValues.js';
import { useStyles } from '../hooks/useTheme.js';

/** Themed text. `variant`, `color` and `font` are keys of the theme's typography, colors and fonts. */
const AppText = ({ variant = 'body', color = 'text', font, style, ...textProps }) => {
  const variantStyles = useStyles(createVariantStyles);
  const colorStyles = useStyles(createColorStyles);
  const fontStyles = useStyles(createFontStyles);
  return (
    <Text
      style={[variantStyles[variant], colorStyles[color], font && fontStyles[font], style]}
      {...textProps}
    />
  );
};

const createVariantStyles = (theme) => mapValues(theme.typography, (variant) => ({ ...variant }));
const createColorStyles = (theme) => mapValues(theme.colors, (color) => ({ color }));
const createFontStyles = (theme) => mapValues(theme.fonts, (fontFamily) => ({ fontFamily }));

export default AppText;
