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

/** Rounds to whole units, so that an invisible change of `fillRatio` redraws no slot. */
const toLiquidHeight = (fillRatio) =>
  Math.max(Math.round(fillRatio * LIQUID_MAX_HEIGHT), LIQUID_MIN_HEIGHT);

/**
 * Draws `count` tanks filled to `fillRatio`, the last one to `lastFillRatio`. Beyond
 * `MAX_SLOT_COUNT`, an ellipsis stands for the tanks before the last.
 */
const TankDrawing = ({ count, fillRatio, lastFillRatio = fillRatio }) => {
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
          <MemoizedSlot
            key={index}
            index={index}
            isEllipsis={index === ellipsisIndex}
            liquidHeight={toLiquidHeight(index === lastIndex ? lastFillRatio : fillRatio)}
          />
        ))}
      </Svg>
    </View>
  );
};

const Slot = ({ index, isEllipsis, liquidHeight }) => {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${index * SLOT_WIDTH} 0)`}>
      {isEllipsis ? (
        [10, 20, 30].map((x) => <Circle key={x} cx={x} cy={32} r={2.5} fill={colors.muted} />)
      ) : (
        <Tank liquidHeight={liquidHeight} />
      )}
    </G>
  );
};

const MemoizedSlot = memo(Slot);

const Tank = ({ liquidHeight }) => {
  const { colors } = useTheme();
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
        y={LIQUID_BOTTOM - liquidHeight}
        width={30}
        height={liquidHeight}
        rx={4}
        fill={colors.outline}
      />
    </>
  );
};

export default memo(TankDrawing);
