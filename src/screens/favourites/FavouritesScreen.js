import Screen from '../../components/Screen.js';
import TabHeader from '../../components/TabHeader.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The first screen of the Favourites tab. */
const FavouritesScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tab_favourites')} />
    </Screen>
  );
};

export default FavouritesScreen;
