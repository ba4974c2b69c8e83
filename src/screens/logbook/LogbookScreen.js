import Screen from '../../components/Screen.js';
import TabHeader from '../../components/TabHeader.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The first screen of the Logbook tab. */
const LogbookScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tab_logbook')} />
    </Screen>
  );
};

export default LogbookScreen;
