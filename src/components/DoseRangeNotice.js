import { formatRoundedNumber } from '../domain/dose/amounts.js';
import { checkDoseRange } from '../domain/dose/labelDose.js';
import { calculateTotal } from '../domain/dose/total.js';
import { formatDose, formatDoseUnit } from '../domain/dose/units.js';
import { useTranslation } from '../hooks/useTranslation.js';
import Notice from './Notice.js';

const describeCheck = ({ status, range, equivalentDose }, application, t) => {
  const unit = formatDoseUnit(range.doseUnit, t);
  if (!equivalentDose) return t(`dose_range_${status}`, { unit });
  const limitDose = status === 'above' ? range.max : range.min;
  const limit = formatDose({ dose: limitDose, doseUnit: range.doseUnit }, t);
  const sentences = [t(`dose_range_${status}`, { limit })];
  if (application.doseUnit !== range.doseUnit) {
    sentences.push(t('dose_range_equivalent', { dose: formatRoundedNumber(equivalentDose), unit }));
  }
  return sentences.join(' ');
};

/** Warns when the dose of an `Application` is outside the range of `use`, a catalog use row. */
const DoseRangeNotice = ({ use, application }) => {
  const { t } = useTranslation();
  const check = checkDoseRange(use, application);
  if (!check || check.status === 'within') return null;
  // The fields that are still empty may make the dose convertible.
  if (check.status === 'notConvertible' && !calculateTotal(application)) return null;
  return (
    <Notice
      kind='warning'
      role='alert'
      title={t(`dose_range_${check.status}_title`)}
      message={describeCheck(check, application, t)}
      testID='DoseRangeNotice'
    />
  );
};

export default DoseRangeNotice;
