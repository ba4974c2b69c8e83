import Screen from '../../components/Screen.js';
import TabHeader from '../../components/TabHeader.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The first screen of the Browse tab. */
const BrowseScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tab_browse')} />
    </Screen>
  );
};

export default BrowseScreen;
