const SIGNAL_WORDS = { red: 'danger', yellow: 'danger', blue: 'caution', green: 'caution' };

/** Returns the label's signal word for a band colour: `danger`, `caution` or `none`. */
export const getSignalWord = (toxCategory) => SIGNAL_WORDS[toxCategory] ?? 'none';
