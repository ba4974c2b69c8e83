import Bug from 'lucide-react-native/icons/bug';
import Sprout from 'lucide-react-native/icons/sprout';
import Worm from 'lucide-react-native/icons/worm';
import Svg, { Path } from 'react-native-svg';

const GRASS_PATH =
  'M12 21c0-7 1-13 4-18M12 21c0-6-1-11-5-15M16 21c0-4 2-8 5-10M8 21c0-3-2-6-5-8M5 21h14';

const MUSHROOM_PATH =
  'M3 12a9 9 0 0 1 18 0a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1zM9.5 13l-.5 6a2 2 0 0 0 2 2h2a2 2 0 0 0 2-2l-.5-6M8 9.5h.01M12 7h.01M16 9.5h.01';

const MITE_PATH =
  'M12 8c2.4 0 4 3 4 6.5a4 4 0 0 1-8 0c0-3.5 1.6-6.5 4-6.5zM12 8V5.5M9.7 9L7 6.5V3M14.3 9L17 6.5V3M8.5 11.5L4.5 10.5L2.5 8M15.5 11.5l4-1l2-2.5M8 14.5l-3.5 .5l-2 2M16 14.5l3.5 .5l2 2M9.3 17.5L7 19v2.5M14.7 17.5L17 19v2.5';

/** Draws `path` on Lucide's grid and with its stroke, for the types that it has no icon for. */
const OutlineIcon = ({ path, color, size }) => (
  <Svg width={size} height={size} viewBox='0 0 24 24'>
    <Path
      d={path}
      fill='none'
      stroke={color}
      strokeWidth={2}
      strokeLinecap='round'
      strokeLinejoin='round'
    />
  </Svg>
);

const Grass = (iconProps) => <OutlineIcon path={GRASS_PATH} {...iconProps} />;
const Mushroom = (iconProps) => <OutlineIcon path={MUSHROOM_PATH} {...iconProps} />;
const Mite = (iconProps) => <OutlineIcon path={MITE_PATH} {...iconProps} />;

export const TYPE_ICONS = {
  herbicide: Grass,
  fungicide: Mushroom,
  insecticide: Bug,
  acaricide: Mite,
  nematicide: Worm,
  fertilizer: Sprout,
};
