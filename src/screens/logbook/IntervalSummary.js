import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ValueRow from '../../components/ValueRow.js';
import { listIntervalFields } from '../../domain/logbook/intervals.js';
import { formatEntryInterval } from '../../domain/product/formatInterval.js';
import { getIntervalNote } from '../../domain/product/uses.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** A card with the intervals that an entry stores, and the label's own wording. */
const IntervalSummary = ({ entry }) => {
  const { t } = useTranslation();
  const labelText = getIntervalNote(entry);
  return (
    <Card testID='IntervalSummary'>
      {listIntervalFields(entry).map((field) => (
        <ValueRow
          key={field}
          label={t(`logbook_field_${field}`)}
          value={formatEntryInterval(t, field, entry[field])}
        />
      ))}
      {labelText && (
        <AppText color='muted'>{t('logbook_interval_label_text', { text: labelText })}</AppText>
      )}
    </Card>
  );
};

export default IntervalSummary;
