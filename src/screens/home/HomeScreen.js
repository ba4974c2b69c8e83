import Menu from 'lucide-react-native/icons/menu';
import BrandMark from '../../components/BrandMark.js';
import FilterButton from '../../components/FilterButton.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import TabHeader from '../../components/TabHeader.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useSearchText } from '../../hooks/search/useSearchText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import HomeBody from './HomeBody.js';

/** The global search. Its results replace the home content as the user types. */
const HomeScreen = () => {
  const { t } = useTranslation();
  const [text, setText] = useSearchText();
  return (
    <Screen testID='HomeScreen'>
      <TabHeader title={t('search_app_name')} leading={BRAND_MARK} actions={MENU_BUTTON}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('search_placeholder')}
          testID='SearchInput'
        />
        <FilterButton isBoxed />
      </TabHeader>
      <HomeBody text={text} onSearch={setText} />
    </Screen>
  );
};

const MenuButton = () => {
  const { t } = useTranslation();
  const { openScreen } = useCatalogNavigation();
  return (
    <IconButton
      icon={Menu}
      label={t('search_open_menu')}
      onPress={() => openScreen('Menu')}
      testID='MenuButton'
    />
  );
};

/** Constant elements, so that a keystroke does not re-render the title row. */
const BRAND_MARK = <BrandMark size={32} />;
const MENU_BUTTON = <MenuButton />;

export default HomeScreen;
