import { setHasLinkHandlers } from '../standIns/links.js';

/** The panel section that simulates a phone without a mail app or dialer. */
const LinkControls = () => (
  <section>
    <h2>Links</h2>
    <label>
      <input
        type='checkbox'
        defaultChecked
        onChange={(event) => setHasLinkHandlers(event.target.checked)}
      />{' '}
      Mail and phone apps installed
    </label>
  </section>
);

export default LinkControls;
