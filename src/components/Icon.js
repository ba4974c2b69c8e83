import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme.js';

/** A decorative Lucide icon in a theme colour, hidden from screen readers. */
const Icon = ({ icon: Glyph, color = 'text', size = 22, isFilled = false }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
};

export default memo(Icon);
