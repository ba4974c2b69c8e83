import DetailField from '../../../components/DetailField.js';
import DoseRangeNotice from '../../../components/DoseRangeNotice.js';
import { APPLICATION_FIELDS, parseApplication } from '../../../domain/logbook/formAmounts.js';
import { findLabelUse } from '../../../domain/logbook/labelFacts.js';
import { formatSheetDate, joinParts } from '../../../domain/product/formatProduct.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useProduct } from '../../../hooks/product/useProduct.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

const WATCHED_FIELDS = ['productId', 'cropId', 'pestText', 'useId'];

/** The label's dose for the form's product, crop and pest, with the range warning. */
const LabelDose = ({ control }) => {
  const translation = useTranslation();
  const values = useFormValues(control, WATCHED_FIELDS);
  const { data: product } = useProduct(values.productId);
  const use = findLabelUse(product, values);
  if (!use) return null;
  return (
    <>
      <DetailField
        label={translation.t('dose_on_label')}
        value={use.doseText}
        note={joinParts([use.timing, use.method, formatSheetDate(translation, product)])}
        testID='LabelDose'
      />
      <LiveRangeNotice control={control} use={use} />
    </>
  );
};

const LiveRangeNotice = ({ control, use }) => {
  const values = useFormValues(control, APPLICATION_FIELDS);
  return <DoseRangeNotice use={use} application={parseApplication(values)} />;
};

export default LabelDose;
