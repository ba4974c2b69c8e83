import { memo } from 'react';
import { View } from 'react-native';
import range from 'lodash-es/range.js';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme.js';

const MAX_SLOT_COUNT = 6;
const SLOT_WIDTH = 48;
const HEIGHT = 56;
const LIQUID_BOTTOM = 51;
const LIQUID_MAX_HEIGHT = 38;
/** Keeps a very small load visible. */
const LIQUID_MIN_HEIGHT = 3;
const OUTLINE_PATH =
  'M9 9h22a8 8 0 0 1 8 8v30a8 8 0 0 1-8 8H9a8 8 0 0 1-8-8V17a8 8 0 0 1 8-8zM13 9V3h14v6M11 3h18';

/**
 * Draws `count` tanks filled to `fillRatio`, the last one to `lastFillRatio`. Beyond
 * `MAX_SLOT_COUNT`, an ellipsis stands for the tanks before the last.
 */
const TankDrawing = ({ count, fillRatio, lastFillRatio = fillRatio }) => {
  const { colors } = useTheme();
  const slotCount = Math.min(count, MAX_SLOT_COUNT);
  const lastIndex = slotCount - 1;
  const ellipsisIndex = count > MAX_SLOT_COUNT ? lastIndex - 1 : null;

  return (
    <View aria-hidden testID='TankDrawing'>
      <Svg
        width='100%'
        height={HEIGHT}
        viewBox={`0 0 ${MAX_SLOT_COUNT * SLOT_WIDTH} ${HEIGHT}`}
        preserveAspectRatio='xMinYMid meet'
      >
        {range(slotCount).map((index) => (
          <G key={index} transform={`translate(${index * SLOT_WIDTH} 0)`}>
            {index === ellipsisIndex ? (
              [10, 20, 30].map((x) => <Circle key={x} cx={x} cy={32} r={2.5} fill={colors.muted} />)
            ) : (
              <Tank fillRatio={index === lastIndex ? lastFillRatio : fillRatio} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
};

const Tank = ({ fillRatio }) => {
  const { colors } = useTheme();
  const height = Math.max(fillRatio * LIQUID_MAX_HEIGHT, LIQUID_MIN_HEIGHT);
  return (
    <>
      <Path
        d={OUTLINE_PATH}
        fill={colors.background}
        stroke={colors.action}
        strokeWidth={2}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
      <Rect
        x={5}
        y={LIQUID_BOTTOM - height}
        width={30}
        height={height}
        rx={4}
        fill={colors.outline}
      />
    </>
  );
};

export default memo(TankDrawing);
