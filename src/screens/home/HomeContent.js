import { memo } from 'react';
import { View } from 'react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Star from 'lucide-react-native/icons/star';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import ScrollBody from '../../components/ScrollBody.js';
import UpdateBanner from '../../components/UpdateBanner.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useCatalogMeta } from '../../hooks/useCatalogMeta.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import RecentProducts from './RecentProducts.js';
import StripedEdge from './StripedEdge.js';
import TypeChips from './TypeChips.js';

/** What Home shows while there is no query. `onSearch(text)` starts one. */
const HomeContent = ({ onSearch }) => {
  const styles = useStyles(createStyles);
  const { t, formatDate } = useTranslation();
  const { openScreen } = useCatalogNavigation();
  const { data: meta } = useCatalogMeta();
  return (
    <>
      <StripedEdge />
      <ScrollBody isFullWidth>
        <View style={styles.shortcuts}>
          <UpdateBanner />
          <TypeChips />
          <ButtonRow>
            <Button
              isCompact
              icon={Calculator}
              label={t('search_calculator')}
              onPress={() => openScreen('Calculator')}
              testID='CalculatorShortcut'
            />
            <Button
              isCompact
              variant='outlined'
              icon={Star}
              label={t('tab_favourites')}
              onPress={() => openScreen('FavouritesTab', { screen: 'Favourites', pop: true })}
              testID='FavouritesShortcut'
            />
          </ButtonRow>
        </View>
        <RecentProducts onSearch={onSearch} />
        <View style={styles.footer}>
          {meta && (
            <View testID='CatalogVersion'>
              <AppText variant='label' font='bold'>
                {t('search_catalog_version', {
                  version: meta.version,
                  date: formatDate(meta.publishedAt),
                })}
              </AppText>
              <AppText variant='label' color='muted'>
                {t('search_catalog_size', { count: meta.productCount })}
              </AppText>
            </View>
          )}
          <AppText variant='label' color='muted'>
            {t('disclaimer_short')}
          </AppText>
        </View>
      </ScrollBody>
    </>
  );
};

const createStyles = (theme) => ({
  shortcuts: { gap: 12, paddingHorizontal: theme.gutter, paddingVertical: 16 },
  footer: { gap: 10, paddingHorizontal: theme.gutter, paddingTop: 16 },
});

export default memo(HomeContent);
