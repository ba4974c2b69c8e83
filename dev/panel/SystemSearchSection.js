import { useEffect, useState, useSyncExternalStore } from 'react';
import { formatNumber } from '../../src/domain/numbers.js';
import {
  getSystemSearchState,
  searchIndex,
  subscribeToSystemSearch,
} from '../standIns/systemSearch.js';

const ITEM_STYLE = { display: 'grid', textAlign: 'left', overflowWrap: 'anywhere' };

/** Opens a `fitoteca://` link in the running app, which in a browser follows the history. */
const openAppLink = (url) => {
  window.history.pushState(null, '', url.replace('fitoteca://', '/'));
  window.dispatchEvent(new PopStateEvent('popstate'));
};

const ItemButtons = ({ items, testId }) =>
  items.map(({ url, title, description }) => (
    <button
      key={url}
      type='button'
      data-testid={testId}
      style={ITEM_STYLE}
      onClick={() => openAppLink(url)}
    >
      <strong>{title}</strong>
      <small>{description}</small>
    </button>
  ));

/** Searches what the app has indexed, and lists its launcher shortcuts. */
const SystemSearchSection = () => {
  const state = useSyncExternalStore(subscribeToSystemSearch, getSystemSearchState);
  const [text, setText] = useState('');
  const [response, setResponse] = useState(null);
  const [showsShortcuts, setShowsShortcuts] = useState(false);

  useEffect(() => {
    if (text) searchIndex(text).then(setResponse);
  }, [text, state]);

  return (
    <section>
      <h2>System search</h2>
      <label>
        Trade name
        <input
          type='search'
          data-testid='SystemSearchInput'
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
      </label>
      {text && response && (
        <>
          <ItemButtons items={response.results} testId='SystemSearchResult' />
          <span data-testid='SystemSearchStatus'>
            {response.results.length === 0 && 'No results. '}
            {formatNumber(response.itemCount)} products indexed.
          </span>
        </>
      )}
      <button
        type='button'
        data-testid='ShortcutsToggle'
        aria-expanded={showsShortcuts}
        onClick={() => setShowsShortcuts(!showsShortcuts)}
      >
        Launcher shortcuts ({state.shortcuts.length})
      </button>
      {showsShortcuts && <ItemButtons items={state.shortcuts} testId='LauncherShortcut' />}
    </section>
  );
};

export default SystemSearchSection;
