import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { MANUAL_PAGE_ICONS } from './manualPages.js';

/** The user manual's table of contents. */
const ManualScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen testID='Manual'>
      <ScreenHeader title={t('menu_manual')} />
      <ScrollBody isFullWidth>
        {Object.entries(MANUAL_PAGE_ICONS).map(([pageId, icon]) => (
          <ListRow
            key={pageId}
            icon={icon}
            title={t(`manual_${pageId}.title`)}
            onPress={() => navigation.navigate('ManualPage', { pageId })}
            testID='ManualRow'
          />
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default ManualScreen;
