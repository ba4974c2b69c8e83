import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash-es/groupBy.js';
import Repeat from 'lucide-react-native/icons/repeat';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import QueryBoundary from '../../../components/QueryBoundary.js';
import Screen from '../../../components/Screen.js';
import ScreenHeader from '../../../components/ScreenHeader.js';
import ScrollBody from '../../../components/ScrollBody.js';
import { formatGroups } from '../../../domain/resistance.js';
import { useAlternatives } from '../../../hooks/product/useRelatedProducts.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import ProductBoundary from '../ProductBoundary.js';
import Section from '../Section.js';
import RelatedProductList from './RelatedProductList.js';
import { toUseListParams } from './toUseListParams.js';

/** Orders products by resistance group, and titles the first product of each group. */
const toSectionedRows = (products) =>
  Object.entries(groupBy(products, ({ groups }) => formatGroups(groups))).flatMap(
    ([sectionTitle, [first, ...others]]) => [{ ...first, sectionTitle }, ...others],
  );

/** The products of other resistance groups for the use given by the `productId` and `useId` params. */
const AlternativesScreen = ({ route }) => {
  const { productId, useId } = route.params;
  const { t } = useTranslation();

  const renderContent = (product) => {
    const use = product.uses.find(({ id }) => id === useId);
    if (!use) return <EmptyState icon={Repeat} message={t('product_use_withdrawn')} />;
    return <AlternativeList product={product} use={use} />;
  };

  return (
    <Screen testID='Alternatives'>
      <ScreenHeader title={t('product_alternatives')} />
      <ProductBoundary productId={productId}>{renderContent}</ProductBoundary>
    </Screen>
  );
};

const AlternativeList = ({ product, use }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const alternativesQuery = useAlternatives(product, use);
  const listParams = toUseListParams(use);

  const header = (
    <Section>
      <AppText variant='title' font='bold'>
        {listParams.title}
      </AppText>
      <AppText>
        {t('product_alternatives_intro', {
          name: product.tradeName,
          groups: formatGroups(product.groups) ?? t('not_available'),
        })}
      </AppText>
    </Section>
  );

  const renderFooter = (excludedCount) =>
    excludedCount > 0 ? (
      <Section>
        <AppText color='muted'>
          {t('product_alternatives_excluded', { count: excludedCount })}
        </AppText>
        <Button
          variant='outlined'
          isCompact
          label={t('product_alternatives_all')}
          onPress={() => navigation.navigate('ProductList', listParams)}
        />
      </Section>
    ) : null;

  return (
    <QueryBoundary query={alternativesQuery}>
      {({ alternatives, excludedCount }) =>
        alternatives.length > 0 ? (
          <RelatedProductList
            product={product}
            use={use}
            data={toSectionedRows(alternatives)}
            ListHeaderComponent={header}
            ListFooterComponent={renderFooter(excludedCount)}
          />
        ) : (
          <ScrollBody isFullWidth>
            {header}
            <EmptyState icon={Repeat} message={t('product_alternatives_empty')} />
            {renderFooter(excludedCount)}
          </ScrollBody>
        )
      }
    </QueryBoundary>
  );
};

export default AlternativesScreen;
