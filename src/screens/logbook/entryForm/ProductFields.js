import { useState } from 'react';
import CropPickerSheet from '../../../components/CropPickerSheet.js';
import OptionField from '../../../components/OptionField.js';
import ProductPickerSheet from '../../../components/ProductPickerSheet.js';
import QueryErrorNotice from '../../../components/QueryErrorNotice.js';
import SelectField from '../../../components/SelectField.js';
import TextField from '../../../components/TextField.js';
import { showToast } from '../../../components/ToastHost.js';
import { TREATMENT_KINDS } from '../../../domain/logbook/constants.js';
import { formatCropName } from '../../../domain/logbook/formatCropName.js';
import {
  getCropChanges,
  getProductChanges,
  getTreatmentKindChanges,
  getUseChanges,
} from '../../../domain/logbook/formChanges.js';
import { listIntervalFields } from '../../../domain/logbook/intervals.js';
import { listCropUses } from '../../../domain/logbook/labelFacts.js';
import { joinParts } from '../../../domain/product/formatProduct.js';
import {
  useFormRepeatedGroup,
  useProductAndCropLoader,
} from '../../../hooks/logbook/useEntries.js';
import { useFormValues } from '../../../hooks/logbook/useFormValues.js';
import { useProduct } from '../../../hooks/product/useProduct.js';
import { useFormField } from '../../../hooks/useFormField.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import RepeatedGroupNotice from '../RepeatedGroupNotice.js';
import { applyChanges } from './applyChanges.js';
import LabelUsePicker from './LabelUsePicker.js';

const WATCHED_FIELDS = [
  'productId',
  'ingredients',
  'cropId',
  'cropNameEn',
  'useId',
  'treatmentKind',
];
const ROTATION_FIELDS = ['clientId', 'siteId', 'date', 'rotationKeys'];

/** The product, the crop, the label's uses for both, the pest and the treatment kind. */
const ProductFields = ({ form, entryId }) => {
  const { control, getValues } = form;
  const { t, language } = useTranslation();
  const values = useFormValues(control, WATCHED_FIELDS);
  const { value: tradeName, error: productError } = useFormField(control, 'tradeName');
  const { value: cropText, error: cropError } = useFormField(control, 'cropText');
  const { productId, cropId, cropNameEn } = values;
  const productQuery = useProduct(productId);
  const product = productQuery.data;
  const loadProductAndCrop = useProductAndCropLoader();
  const [openPicker, setOpenPicker] = useState(null);

  const labelUses = product?.hasUseTable ? product.uses : [];
  const cropUses = product?.hasUseTable ? listCropUses(product, cropId) : [];
  const isCropOffLabel = cropId !== '' && labelUses.length > 0 && cropUses.length === 0;
  const kindOptions = TREATMENT_KINDS.map((treatmentKind) => ({
    value: treatmentKind,
    label: t(`logbook_treatment_${treatmentKind}`),
    subtitle: joinParts(
      listIntervalFields({ treatmentKind }).map((field) => t(`logbook_field_${field}`)),
    ),
  }));

  const getProductHint = () => {
    if (tradeName === '') return undefined;
    if (productId === '') return t('logbook_not_in_catalog');
    return product === null ? t('withdrawn_from_catalog') : values.ingredients;
  };

  const applySelection = async (getChanges, { typedName, ...ids }) => {
    try {
      const catalogRows = await loadProductAndCrop({ productId, cropId, ...ids });
      applyChanges(form, getChanges(getValues(), { ...catalogRows, typedName }));
    } catch {
      showToast({ kind: 'error', title: t('error_load') });
    }
  };
  const selectProduct = (id, typedName) =>
    applySelection(getProductChanges, { productId: id, typedName });
  const selectCrop = (id, typedName) => applySelection(getCropChanges, { cropId: id, typedName });

  return (
    <>
      <SelectField
        label={t('product')}
        isRequired
        valueText={tradeName}
        placeholder={t('logbook_product_choose')}
        hint={getProductHint()}
        error={productError}
        onPress={() => setOpenPicker('product')}
        testID='ProductField'
      />
      {productQuery.isError && (
        <QueryErrorNotice query={productQuery} message={t('dose_label_load_error')} />
      )}
      <LiveRepeatedGroupNotice control={control} entryId={entryId} />
      <SelectField
        label={t('logbook_crop')}
        valueText={formatCropName({ cropText, cropNameEn }, language)}
        hint={isCropOffLabel ? t('logbook_crop_not_on_label') : undefined}
        error={cropError}
        onPress={() => setOpenPicker('crop')}
        onClear={() => selectCrop(null, '')}
        testID='CropField'
      />
      <LabelUsePicker
        uses={cropUses.length > 0 ? cropUses : labelUses}
        selectedId={values.useId}
        onSelect={(use) => applyChanges(form, getUseChanges(getValues(), { product, use }))}
      />
      <TextField
        control={control}
        name='pestText'
        label={t('logbook_field_pestText')}
        testID='PestInput'
      />
      <OptionField
        label={t('logbook_treatment_kind')}
        options={kindOptions}
        value={values.treatmentKind}
        onChange={(kind) => applyChanges(form, getTreatmentKindChanges(getValues(), kind))}
        testID='TreatmentKindField'
      />
      <ProductPickerSheet
        isOpen={openPicker === 'product'}
        title={t('logbook_product_choose')}
        onSelect={(summary) => selectProduct(summary.id, summary.tradeName)}
        onSelectText={(typedName) => selectProduct(null, typedName)}
        onClose={() => setOpenPicker(null)}
      />
      <CropPickerSheet
        isOpen={openPicker === 'crop'}
        title={t('logbook_crop')}
        onSelect={(crop) => selectCrop(crop.id, crop.name)}
        onSelectText={(typedName) => selectCrop(null, typedName)}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
};

const LiveRepeatedGroupNotice = ({ control, entryId }) => {
  const values = useFormValues(control, ROTATION_FIELDS);
  const query = useFormRepeatedGroup({ ...values, id: entryId });
  return <RepeatedGroupNotice query={query} />;
};

export default ProductFields;
