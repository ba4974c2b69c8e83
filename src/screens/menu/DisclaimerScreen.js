import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import TextSection from './TextSection.js';

const SECTION_KEYS = ['label', 'registration', 'residues', 'calculator', 'brands'];

/** The full disclaimer. */
const DisclaimerScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen testID='Disclaimer'>
      <ScreenHeader title={t('menu_disclaimer')} />
      <ScrollBody>
        <Notice kind='warning' title={t('disclaimer_short')} />
        {SECTION_KEYS.map((key) => (
          <TextSection
            key={key}
            title={t(`disclaimer_${key}_title`)}
            text={t(`disclaimer_${key}`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default DisclaimerScreen;
