import { getSignalWord } from '../toxicity.js';

/** Returns the signal word and the band colour of `toxCategory`, or null when it has none. */
export const formatToxicity = (toxCategory, t) => {
  const signalWord = getSignalWord(toxCategory);
  if (signalWord === 'none') return null;
  return `${t(`signal_${signalWord}`)} (${t(`band_${toxCategory}`).toLowerCase()})`;
};
