import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual.js';
import AppText from '../../components/AppText.js';
import Touchable from '../../components/Touchable.js';
import { formatAmount } from '../../domain/dose/amounts.js';
import { formatDose, formatTreatedQuantity } from '../../domain/dose/units.js';
import { formatCropName } from '../../domain/logbook/formatCropName.js';
import { listUnknownFields } from '../../domain/logbook/intervals.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import CatalogStatusText from './CatalogStatusText.js';
import EntryTitle from './EntryTitle.js';

/** An entry in a list: product, when and where, and the amounts. */
const EntryRow = ({ entry }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t, formatDate, language } = useTranslation();
  const siteName = entry.siteName ?? t('logbook_no_site');
  const total = formatAmount({ value: entry.totalProduct, unit: entry.totalUnit });
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      testID='EntryRow'
    >
      <EntryTitle entry={entry} variant='row' />
      <AppText color='muted'>
        {joinParts([formatDate(entry.date), siteName, formatCropName(entry, language)])}
      </AppText>
      <AppText>{joinParts([formatDose(entry, t), formatTreatedQuantity(entry, t), total])}</AppText>
      <CatalogStatusText entry={entry} />
      {listUnknownFields(entry).length > 0 && (
        <AppText font='medium' color='warning'>
          {t('logbook_entry_unknown')}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = (theme) => ({
  row: {
    gap: 2,
    paddingHorizontal: theme.gutter,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
});

// A refetch rebuilds every row object, so rows are compared by value.
export default memo(EntryRow, isEqual);
