import { useState } from 'react';
import { delMany } from 'idb-keyval';
import { CATALOG_FILE_NAMES } from '../../src/services/catalog/catalogStore.js';
import { getUpdateControls, setUpdateControls } from '../standIns/updates.js';

const SOURCE_LABELS = {
  server: 'Catalog server',
  succeed: 'Fixture: succeed',
  timeout: 'Fixture: time out',
  serverError: 'Fixture: status 500',
  corruptJson: 'Fixture: corrupt JSON',
};

/** Selects the update source and the network state that the app sees. */
const UpdateSection = () => {
  const [controls, setControls] = useState(getUpdateControls);

  const changeControls = (changes) => {
    setUpdateControls({ ...controls, ...changes });
    setControls(getUpdateControls());
  };

  const restoreBundledCatalog = async () => {
    changeControls({ source: 'server' });
    await delMany(CATALOG_FILE_NAMES);
    window.location.reload();
  };

  return (
    <section>
      <h2>Catalog updates</h2>
      <label>
        <input
          type='checkbox'
          role='switch'
          checked={controls.isAirplaneMode}
          onChange={(event) => changeControls({ isAirplaneMode: event.target.checked })}
        />
        {' Airplane mode'}
      </label>
      <label>
        Update source
        <select
          value={controls.source}
          onChange={(event) => changeControls({ source: event.target.value })}
        >
          {Object.entries(SOURCE_LABELS).map(([source, label]) => (
            <option key={source} value={source}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {controls.source === 'succeed' && (
        <label>
          Trade name to withdraw (optional)
          <input
            value={controls.withdrawnName}
            onChange={(event) => changeControls({ withdrawnName: event.target.value })}
          />
        </label>
      )}
      <span>In the app, open Menu, then Catalog update, and press Check now.</span>
      <button type='button' onClick={restoreBundledCatalog}>
        Restore the bundled catalog
      </button>
    </section>
  );
};

export default UpdateSection;
