import { useWindowDimensions, View } from 'react-native';
import range from 'lodash-es/range.js';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

const HEIGHT = 14;
const STRIPE_WIDTH = 7;
const STRIPE_PERIOD = 12;

/** The diagonally striped lower edge of the Home header. */
const StripedEdge = () => {
  const { width } = useWindowDimensions();
  const { colors } = useTheme();
  const stripes = range(0, width + HEIGHT, STRIPE_PERIOD).map(
    (left) => `M${left} 0h${STRIPE_WIDTH}l-${HEIGHT} ${HEIGHT}h-${STRIPE_WIDTH}z`,
  );
  return (
    <View aria-hidden>
      <Svg width='100%' height={HEIGHT}>
        <Path d={stripes.join('')} fill={colors.header} />
      </Svg>
    </View>
  );
};

export default StripedEdge;
