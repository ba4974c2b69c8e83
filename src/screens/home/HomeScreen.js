import Screen from '../../components/Screen.js';
import TabHeader from '../../components/TabHeader.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The first screen of the Home tab. */
const HomeScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tab_home')} />
    </Screen>
  );
};

export default HomeScreen;
