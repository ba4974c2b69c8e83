import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import ListRow from '../../components/ListRow.js';
import ToxicBadge from '../../components/ToxicBadge.js';
import { formatAmount } from '../../domain/dose/amounts.js';
import { formatDose, formatTreatedQuantity } from '../../domain/dose/units.js';
import { listUnknownFields } from '../../domain/logbook/intervals.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import CatalogStatusText from './CatalogStatusText.js';

/** An entry in a list: product, when and where, and the amounts. */
const EntryRow = ({ entry }) => {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const siteName = entry.siteName ?? t('logbook_no_site');
  const total = formatAmount({ value: entry.totalProduct, unit: entry.totalUnit });
  return (
    <ListRow
      title={entry.tradeName}
      subtitle={joinParts([formatDate(entry.date), siteName, entry.cropText])}
      trailing={
        entry.toxCategory && <ToxicBadge toxCategory={entry.toxCategory} style={styles.badge} />
      }
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      testID='EntryRow'
    >
      <AppText>{joinParts([formatDose(entry, t), formatTreatedQuantity(entry, t), total])}</AppText>
      <CatalogStatusText entry={entry} />
      {listUnknownFields(entry).length > 0 && (
        <AppText font='medium' color='warning'>
          {t('logbook_entry_unknown')}
        </AppText>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  badge: { maxWidth: '40%' },
});

export default memo(EntryRow);
