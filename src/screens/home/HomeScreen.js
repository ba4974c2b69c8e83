import Menu from 'lucide-react-native/icons/menu';
import BrandMark from '../../components/BrandMark.js';
import FilterButton from '../../components/FilterButton.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import TabHeader from '../../components/TabHeader.js';
import { isSearchable } from '../../domain/search/searchQuery.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useSearchText } from '../../hooks/search/useSearchText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import HomeContent from './HomeContent.js';
import SearchResults from './SearchResults.js';
import StripedEdge from './StripedEdge.js';

const BRAND_MARK = <BrandMark size={32} />;

/** The global search. Its results replace the home content as the user types. */
const HomeScreen = () => {
  const { t } = useTranslation();
  const { openScreen } = useCatalogNavigation();
  const [text, setText] = useSearchText();
  return (
    <Screen testID='HomeScreen'>
      <TabHeader
        title={t('search_app_name')}
        leading={BRAND_MARK}
        actions={
          <IconButton
            icon={Menu}
            label={t('search_open_menu')}
            onPress={() => openScreen('Menu')}
            testID='MenuButton'
          />
        }
      >
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('search_placeholder')}
          testID='SearchInput'
        />
        <FilterButton isBoxed />
      </TabHeader>
      {isSearchable(text) ? (
        <SearchResults text={text} onSearch={setText} />
      ) : (
        <>
          <StripedEdge />
          <HomeContent onSearch={setText} />
        </>
      )}
    </Screen>
  );
};

export default HomeScreen;
