import { useNavigation } from '@react-navigation/native';
import uniqBy from 'lodash-es/uniqBy.js';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import RestrictionRow from './RestrictionRow.js';

/** The restrictions of a site, and a button for each of the latest products with an unknown one. */
const SiteStatus = ({ site, maxProductCount }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const namedEntries = uniqBy(site.unknownEntries, 'tradeName').slice(0, maxProductCount);
  const otherCount = site.unknownCount - namedEntries.length;

  if (!site.lastEntryDate) {
    return <AppText color='muted'>{t('logbook_entry_count', { count: 0 })}</AppText>;
  }
  return (
    <>
      {site.restrictions.map((restriction) => (
        <RestrictionRow key={restriction.field} restriction={restriction} />
      ))}
      {namedEntries.map(({ id: entryId, tradeName }) => (
        <Button
          key={entryId}
          variant='outlined'
          isCompact
          icon={PencilLine}
          label={t('logbook_unknown_record', { tradeName })}
          onPress={() => navigation.navigate('IntervalsForm', { entryId })}
          testID='RecordIntervalsButton'
        />
      ))}
      {otherCount > 0 && (
        <AppText color='muted'>{t('logbook_unknown_more', { count: otherCount })}</AppText>
      )}
    </>
  );
};

export default SiteStatus;
