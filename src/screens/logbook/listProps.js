import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton.js';

/** The FlashList props of a logbook list under a floating button. */
export const LIST_PROPS = {
  keyExtractor: (item) => item.id,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  // Anchoring the scroll position would leave a newly saved first row above the viewport.
  maintainVisibleContentPosition: { disabled: true },
};
