import { memo } from 'react';
import Card from '../../components/Card.js';
import DetailField from '../../components/DetailField.js';
import ValueRow from '../../components/ValueRow.js';
import { formatAmount, formatLitres } from '../../domain/dose/amounts.js';
import { formatDose, formatTreatedQuantity } from '../../domain/dose/units.js';
import { AUDIT_TEXT_FIELDS } from '../../domain/logbook/constants.js';
import { formatNumber } from '../../domain/numbers.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import IntervalSummary from './IntervalSummary.js';

const TYPED_FIELDS = ['pestText', 'method', 'applicator', ...AUDIT_TEXT_FIELDS];

/** Pairs of an entry column and the translation key of its label. */
const TEXT_FIELDS = [
  ...TYPED_FIELDS.map((field) => [field, `logbook_field_${field}`]),
  ['notes', 'logbook_notes'],
  ['ingredients', 'logbook_ingredients'],
  ['resistanceGroups', 'logbook_groups'],
  ['registrationNo', 'logbook_registration'],
];

/** The amounts, the intervals and every filled text field of a stored entry. */
const EntryFacts = ({ entry }) => {
  const { t } = useTranslation();
  return (
    <>
      <Card testID='EntryAmounts'>
        <ValueRow label={t('dose_label')} value={formatDose(entry, t)} />
        <ValueRow
          label={t(entry.treatedUnit === 'head' ? 'dose_head_count' : 'dose_area')}
          value={formatTreatedQuantity(entry, t)}
        />
        {entry.liveWeightKg && (
          <ValueRow
            label={t('dose_live_weight')}
            value={`${formatNumber(entry.liveWeightKg)} kg`}
          />
        )}
        {entry.waterL && <ValueRow label={t('logbook_water')} value={formatLitres(entry.waterL)} />}
        <ValueRow
          isTotal
          label={t('dose_total')}
          value={formatAmount({ value: entry.totalProduct, unit: entry.totalUnit })}
        />
      </Card>
      <IntervalSummary entry={entry} />
      {TEXT_FIELDS.filter(([field]) => entry[field]).map(([field, labelKey]) => (
        <DetailField key={field} label={t(labelKey)} value={entry[field]} />
      ))}
    </>
  );
};

export default memo(EntryFacts);
