import LandPlot from 'lucide-react-native/icons/land-plot';
import Chip from '../../../components/Chip.js';
import DetailField from '../../../components/DetailField.js';
import DoseFields from '../../../components/DoseFields.js';
import DoseRangeNotice from '../../../components/DoseRangeNotice.js';
import { AMOUNT_FIELDS, parseApplication } from '../../../domain/logbook/formAmounts.js';
import { getTreatedUnitChanges } from '../../../domain/logbook/formChanges.js';
import { findLabelUse } from '../../../domain/logbook/labelFacts.js';
import { formatNumber } from '../../../domain/numbers.js';
import { formatSheetDate, joinParts } from '../../../domain/product/formatProduct.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useSites } from '../../../hooks/logbook/useSites.js';
import { useProduct } from '../../../hooks/product/useProduct.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { applyChanges } from './applyChanges.js';
import TotalField from './TotalField.js';
import WaterField from './WaterField.js';

const WATCHED_FIELDS = [
  ...AMOUNT_FIELDS,
  'clientId',
  'siteId',
  'productId',
  'cropId',
  'pestText',
  'useId',
];

/** The dose beside the label's, the treated quantity, the water and the total. */
const AmountFields = ({ form, isStored }) => {
  const translation = useTranslation();
  const { t } = translation;
  const values = useFormValues(form.control, WATCHED_FIELDS);
  const { data: product } = useProduct(values.productId);
  const { data: sites } = useSites(values.clientId);
  const application = parseApplication(values);
  const labelUse = findLabelUse(product, values);
  const siteAreaHa = sites?.find(({ id }) => id === values.siteId)?.areaHa;
  const offersSiteArea =
    Boolean(siteAreaHa) &&
    values.treatedUnit === 'ha' &&
    application.treatedQuantity !== siteAreaHa;

  const handleTreatedUnitChange = () => applyChanges(form, getTreatedUnitChanges(form.getValues()));

  return (
    <>
      <DoseFields form={form} onTreatedUnitChange={handleTreatedUnitChange}>
        {labelUse && (
          <DetailField
            label={t('logbook_label_dose')}
            value={labelUse.doseText}
            note={joinParts([
              labelUse.timing,
              labelUse.method,
              formatSheetDate(translation, product),
            ])}
            testID='LabelDose'
          />
        )}
        <DoseRangeNotice use={labelUse} application={application} />
      </DoseFields>
      {offersSiteArea && (
        <Chip
          icon={LandPlot}
          label={t('logbook_site_area_offer', { area: formatNumber(siteAreaHa) })}
          onPress={() => applyChanges(form, { treatedQuantity: siteAreaHa })}
          testID='UseSiteAreaButton'
        />
      )}
      <WaterField form={form} values={values} />
      <TotalField form={form} values={values} isStored={isStored} />
    </>
  );
};

export default AmountFields;
