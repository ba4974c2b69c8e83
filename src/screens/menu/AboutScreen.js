import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import BrandMark from '../../components/BrandMark.js';
import Card from '../../components/Card.js';
import DetailField from '../../components/DetailField.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useCatalogCoverage } from '../../hooks/about/useCatalogCoverage.js';
import { useAppContext } from '../../hooks/useAppContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import SourceList from './SourceList.js';
import TextSection from './TextSection.js';

/** About: the app version, the catalog's coverage and sources, and privacy. */
const AboutScreen = () => {
  const { appInfo } = useAppContext();
  const { t } = useTranslation();
  const coverageQuery = useCatalogCoverage();
  return (
    <Screen testID='About'>
      <ScreenHeader title={t('menu_about')} />
      <ScrollBody>
        <View style={styles.brand}>
          <BrandMark size={64} />
          <AppText variant='display'>Fitoteca</AppText>
          <AppText color='muted'>{t('about_version', { version: appInfo.version })}</AppText>
        </View>
        <TextSection title={t('about_privacy_title')} text={t('about_privacy')} />
        <QueryBoundary query={coverageQuery}>
          {(coverage) => (
            <>
              <TextSection title={t('about_coverage_title')} text={t('about_coverage')} />
              <Card testID='Coverage'>
                {coverage.scopes.map(({ scope, productCount, useTableCount }) => (
                  <DetailField
                    key={scope}
                    label={t(`scope_${scope}`)}
                    value={t('product_count', { count: productCount })}
                    note={t('about_use_table_count', { count: useTableCount })}
                  />
                ))}
              </Card>
              <TextSection title={t('about_sources_title')} text={t('about_sources')} />
              <SourceList coverage={coverage} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 4, paddingBottom: 8 },
});

export default AboutScreen;
