import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import BandLegend from './BandLegend.js';
import TextSection from './TextSection.js';

/** One page of the user manual, selected by `pageId`. */
const ManualPageScreen = ({ route }) => {
  const { pageId } = route.params;
  const { t } = useTranslation();
  const { title, sections } = t(`manual_${pageId}`);
  return (
    <Screen testID='ManualPage'>
      <ScreenHeader title={title} />
      <ScrollBody>
        {pageId === 'bands' && <BandLegend />}
        {sections.map((section) => (
          <TextSection key={section.title} {...section} />
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default ManualPageScreen;
