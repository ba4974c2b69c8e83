import { getSignalWord } from '../toxicity.js';

/** Joins the `parts` that are present, or returns an empty string. */
export const joinPresent = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** Returns the signal word and the band colour of `toxCategory`, or null when it has none. */
export const formatToxicity = (toxCategory, t) => {
  const signalWord = getSignalWord(toxCategory);
  if (signalWord === 'none') return null;
  return `${t(`signal_${signalWord}`)} (${t(`band_${toxCategory}`).toLowerCase()})`;
};

/** Returns the label's own wording of an entry's intervals, or null. */
export const getIntervalLabelText = ({ preHarvestText, withdrawalText }) =>
  joinPresent([preHarvestText, withdrawalText], '; ') || null;
