import LandPlot from 'lucide-react-native/icons/land-plot';
import Chip from '../../../components/Chip.js';
import DoseFields from '../../../components/DoseFields.js';
import { getTreatedUnitChanges } from '../../../domain/logbook/formChanges.js';
import { formatNumber, parseDecimal } from '../../../domain/numbers.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useSites } from '../../../hooks/logbook/useSites.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { applyChanges } from './applyChanges.js';
import LabelDose from './LabelDose.js';
import TotalField from './TotalField.js';
import WaterField from './WaterField.js';

const SITE_AREA_FIELDS = ['clientId', 'siteId', 'treatedQuantity', 'treatedUnit'];

/**
 * The dose beside the label's, the treated quantity, the water and the total. Only the leaf
 * components watch the amounts, so a keystroke does not re-render the other inputs.
 */
const AmountFields = ({ form, isStored }) => (
  <>
    <DoseFields
      form={form}
      onTreatedUnitChange={() => applyChanges(form, getTreatedUnitChanges(form.getValues()))}
    >
      <LabelDose control={form.control} />
    </DoseFields>
    <SiteAreaChip form={form} />
    <WaterField form={form} />
    <TotalField form={form} isStored={isStored} />
  </>
);

/** Offers the site's area while the form holds another one. */
const SiteAreaChip = ({ form }) => {
  const { t } = useTranslation();
  const values = useFormValues(form.control, SITE_AREA_FIELDS);
  const { data: sites } = useSites(values.clientId);
  const areaHa = sites?.find(({ id }) => id === values.siteId)?.areaHa;
  const isSiteArea = parseDecimal(values.treatedQuantity).value === areaHa;
  if (!areaHa || values.treatedUnit !== 'ha' || isSiteArea) return null;
  return (
    <Chip
      icon={LandPlot}
      label={t('logbook_site_area_offer', { area: formatNumber(areaHa) })}
      onPress={() => applyChanges(form, { treatedQuantity: areaHa, prefilledAreaHa: areaHa })}
      testID='UseSiteAreaButton'
    />
  );
};

export default AmountFields;
