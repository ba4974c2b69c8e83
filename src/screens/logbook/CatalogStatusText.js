import AppText from '../../components/AppText.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Marks an entry whose product was typed, or has since been withdrawn from the catalog. */
const CatalogStatusText = ({ entry }) => {
  const { t } = useTranslation();
  if (entry.productId && !entry.isWithdrawn) return null;
  return (
    <AppText font='medium' color={entry.isWithdrawn ? 'warning' : 'muted'}>
      {t(entry.isWithdrawn ? 'withdrawn_from_catalog' : 'logbook_not_in_catalog')}
    </AppText>
  );
};

export default CatalogStatusText;
