import { useState } from 'react';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ListRow from '../../components/ListRow.js';
import OptionPanel from '../../components/OptionPanel.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import SectionStrip from '../../components/SectionStrip.js';
import { showSaveErrorToast } from '../../components/ToastHost.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { LANGUAGES } from '../../i18n/translator.js';

/** The Menu: help, the user's data, language and information about the app. */
const MenuScreen = ({ navigation }) => {
  const { t, language, setLanguage } = useTranslation();
  const [isLanguagePanelOpen, setIsLanguagePanelOpen] = useState(false);

  const renderLink = (routeName, key, icon) => (
    <ListRow
      icon={icon}
      title={t(`menu_${key}`)}
      subtitle={t(`menu_${key}_hint`)}
      onPress={() => navigation.navigate(routeName)}
      testID={`Menu${routeName}`}
    />
  );

  return (
    <Screen testID='Menu'>
      <ScreenHeader title={t('menu_title')} />
      <ScrollBody isFullWidth>
        <SectionStrip title={t('menu_section_help')} />
        {renderLink('Poisoning', 'poisoning', PhoneCall)}
        {renderLink('Manual', 'manual', BookOpen)}
        {renderLink('Contact', 'contact', Mail)}
        <SectionStrip title={t('menu_section_settings')} />
        {renderLink('CatalogUpdate', 'update', RefreshCw)}
        {renderLink('Backup', 'backup', ArchiveRestore)}
        <ListRow
          icon={Languages}
          title={t('menu_language')}
          subtitle={t(`menu_language_${language}`)}
          onPress={() => setIsLanguagePanelOpen(true)}
          testID='MenuLanguage'
        />
        <SectionStrip title='Fitoteca' />
        {renderLink('Disclaimer', 'disclaimer', Scale)}
        {renderLink('About', 'about', Info)}
      </ScrollBody>
      <OptionPanel
        isOpen={isLanguagePanelOpen}
        title={t('menu_language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`menu_language_${value}`) }))}
        value={language}
        onChange={(value) => setLanguage(value).catch(showSaveErrorToast)}
        onClose={() => setIsLanguagePanelOpen(false)}
      />
    </Screen>
  );
};

export default MenuScreen;
