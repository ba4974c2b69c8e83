import { memo } from 'react';
import isEqual from 'lodash-es/isEqual.js';
import Button from '../../components/Button.js';
import EntityRow from '../../components/EntityRow.js';
import Notice from '../../components/Notice.js';
import ProductRow from '../../components/ProductRow.js';
import ProhibitionNotice from '../../components/ProhibitionNotice.js';
import SectionStrip from '../../components/SectionStrip.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** One element of `toResultItems`. Each query returns new objects, so props compare by value. */
const ResultItem = ({ type, kind, value }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { openEntity, openProduct, openScreen } = useCatalogNavigation();
  switch (type) {
    case 'prohibition':
      return <ProhibitionNotice ingredient={value} style={styles.notice} />;
    case 'heading':
      return (
        <SectionStrip
          title={t(`search_group_${kind}`)}
          trailingText={kind !== 'product' && t('search_count_column')}
          testID='ResultGroupHeading'
        />
      );
    case 'product':
      return <ProductRow product={value} onPress={openProduct} />;
    case 'entity':
      return <EntityRow entity={value} onPress={openEntity} trailing={null} />;
    case 'useTableNote':
      return <Notice message={t('filter_use_table_only')} style={styles.notice} />;
    default:
      return (
        <Button
          variant='text'
          isCompact
          label={t(`search_see_all_${kind}`)}
          onPress={() => openScreen('SearchMatches', { kind, text: value })}
          testID='SeeAllButton'
        />
      );
  }
};

const createStyles = (theme) => ({
  notice: { marginHorizontal: theme.gutter, marginVertical: 12 },
});

export default memo(ResultItem, isEqual);
