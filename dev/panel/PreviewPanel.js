import LinkControls from './LinkControls.js';
import SystemSearchSection from './SystemSearchSection.js';
import UpdateSection from './UpdateSection.js';

/** The controls beside the phone frame. Each section drives one stand-in. */
const PreviewPanel = () => (
  <>
    <UpdateSection />
    <SystemSearchSection />
    <LinkControls />
  </>
);

export default PreviewPanel;
