import { formatRoundedNumber } from '../domain/dose/amounts.js';
import { checkDoseRange } from '../domain/dose/labelDose.js';
import { calculateTotal } from '../domain/dose/total.js';
import { formatDose, formatDoseUnit } from '../domain/dose/units.js';
import { useTranslation } from '../hooks/useTranslation.js';
import Notice from './Notice.js';

const describeCheck = ({ status, range, equivalentDose }, application, t) => {
  const unit = formatDoseUnit(range.doseUnit, t);
  if (status === 'dimensionMismatch') {
    return { title: t('dose_range_unit_title'), message: t('dose_range_dimension', { unit }) };
  }
  if (status === 'notConvertible') {
    return { title: t('dose_range_unit_title'), message: t('dose_range_basis', { unit }) };
  }
  const limitDose = status === 'above' ? range.max : range.min;
  const limit = formatDose({ dose: limitDose, doseUnit: range.doseUnit }, t);
  const sentences = [t(`dose_range_${status}`, { limit })];
  if (application.doseUnit !== range.doseUnit) {
    sentences.push(t('dose_range_equivalent', { dose: formatRoundedNumber(equivalentDose), unit }));
  }
  return { title: t(`dose_range_${status}_title`), message: sentences.join(' ') };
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
      testID='DoseRangeNotice'
      {...describeCheck(check, application, t)}
    />
  );
};

export default DoseRangeNotice;
