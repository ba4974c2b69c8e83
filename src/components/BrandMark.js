import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_PATHS, BRAND_MARK_SIZE } from '../assets/brandMark.js';
import { useTheme } from '../hooks/useTheme.js';

/** The mark of the app icon in the theme's action colour, hidden from screen readers. */
const BrandMark = ({ size = 32 }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
        {Object.entries(BRAND_MARK_PATHS).map(([name, pathData]) => (
          <Path key={name} d={pathData} fill={colors.action} />
        ))}
      </Svg>
    </View>
  );
};

export default BrandMark;
