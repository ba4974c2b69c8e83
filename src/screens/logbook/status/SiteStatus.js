import uniqBy from 'lodash-es/uniqBy.js';
import AppText from '../../../components/AppText.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import RestrictionRow from './RestrictionRow.js';
import UnknownProductRow from './UnknownProductRow.js';

/** The restrictions of a site, then the latest `maxProductCount` products with an unknown one. */
const SiteStatus = ({ site, maxProductCount, isCompact = false }) => {
  const { t } = useTranslation();
  const namedEntries = uniqBy(site.unknownEntries, 'tradeName').slice(0, maxProductCount);
  const otherCount = site.unknownCount - namedEntries.length;

  if (!site.lastEntryDate) {
    return <AppText color='muted'>{t('logbook_entry_count', { count: 0 })}</AppText>;
  }
  return (
    <>
      {site.restrictions.map((restriction) => (
        <RestrictionRow key={restriction.field} restriction={restriction} isCompact={isCompact} />
      ))}
      {namedEntries.map((entry) => (
        <UnknownProductRow key={entry.id} entry={entry} />
      ))}
      {otherCount > 0 && (
        <AppText color='muted'>{t('logbook_unknown_more', { count: otherCount })}</AppText>
      )}
    </>
  );
};

export default SiteStatus;
