import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import clamp from 'lodash-es/clamp.js';
import AppText from '../../components/AppText.js';
import SecondPass from '../../components/SecondPass.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const MIN_LETTER_HEIGHT = 15;
const MAX_LETTER_HEIGHT = 44;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A column of the letters of `sections`. A tap or a drag calls `onSelect(section)`, and a screen
 * reader adjusts it like a slider. On a short screen some letters are drawn as dots.
 */
const IndexRail = ({ sections, onSelect }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const railPageY = useRef(0);
  const lastIndex = sections.length - 1;
  const letterHeight = height / sections.length;
  const letterStep = Math.max(1, Math.ceil(MIN_LETTER_HEIGHT / letterHeight));
  const selectedIndex = Math.min(requestedIndex, lastIndex);
  const selectedLetter = sections[selectedIndex].letter;

  const selectIndex = (index) => {
    setRequestedIndex(index);
    onSelect(sections[index]);
  };

  const getTouchedIndex = ({ pageY }) =>
    clamp(Math.floor((pageY - railPageY.current) / letterHeight), 0, lastIndex);

  const handleTouchStart = ({ nativeEvent }) => {
    // During a drag, Android reports `locationY` relative to whichever view is under the finger.
    railPageY.current = nativeEvent.pageY - nativeEvent.locationY;
    setIsDragging(true);
    selectIndex(getTouchedIndex(nativeEvent));
  };

  const handleTouchMove = ({ nativeEvent }) => {
    const touchedIndex = getTouchedIndex(nativeEvent);
    if (touchedIndex !== selectedIndex) selectIndex(touchedIndex);
  };

  const handleAccessibilityAction = ({ nativeEvent: { actionName } }) =>
    selectIndex(clamp(selectedIndex + (actionName === 'increment' ? 1 : -1), 0, lastIndex));

  return (
    <View style={styles.column}>
      <View
        accessible
        role='slider'
        aria-label={t('browse_index')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectedLetter}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={[styles.rail, { maxHeight: sections.length * MAX_LETTER_HEIGHT }]}
        testID='IndexRail'
      >
        <SecondPass>
          <MemoizedLetters sections={sections} letterStep={letterStep} />
        </SecondPass>
      </View>
      {isDragging && (
        <View aria-hidden style={styles.preview}>
          <AppText variant='display' color='onAction'>
            {selectedLetter}
          </AppText>
        </View>
      )}
    </View>
  );
};

const Letters = ({ sections, letterStep }) => {
  const styles = useStyles(createStyles);
  return sections.map(({ letter }, index) => (
    <View key={letter} style={styles.letterCell}>
      <AppText variant='caption' font='bold' allowFontScaling={false} style={styles.letter}>
        {index % letterStep === 0 ? letter : '·'}
      </AppText>
    </View>
  ));
};

const MemoizedLetters = memo(Letters);

const createStyles = (theme) => ({
  column: { justifyContent: 'center', paddingVertical: 6, backgroundColor: theme.colors.card },
  rail: { flex: 1, width: 44, pointerEvents: 'box-only' },
  letterCell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  letter: { height: 16, userSelect: 'none' },
  preview: {
    position: 'absolute',
    right: 72,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius,
    backgroundColor: theme.colors.action,
  },
});

export default IndexRail;
