import { useMemo, useState } from 'react';
import DetailField from '../../../components/DetailField.js';
import Notice from '../../../components/Notice.js';
import OptionRow from '../../../components/OptionRow.js';
import SelectField from '../../../components/SelectField.js';
import { formatPestNames } from '../../../domain/product/formatProduct.js';
import { groupByDose, hasConditionalDoses } from '../../../domain/product/uses.js';
import { useIsFirstPass } from '../../../hooks/useIsFirstPass.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import CropListSheet from '../CropListSheet.js';
import Section from '../Section.js';
import DoseCard from './DoseCard.js';
import OtherCrops from './OtherCrops.js';

/** The use table, one crop at a time. `crop` is null when the requested crop is not on the sheet. */
const UsesSection = ({ product, crops, crop, pestId, onCropChange }) => {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFirstPass = useIsFirstPass(crop?.id);
  const doses = useMemo(() => groupByDose(crop?.rows ?? [], pestId), [crop, pestId]);
  const otherCrops = crops.filter((otherCrop) => otherCrop !== crop);

  const handleCropSelect = ({ id }) => {
    setIsPickerOpen(false);
    onCropChange(id);
  };

  const renderCropOption = ({ item }) => (
    <OptionRow
      title={item.name}
      subtitle={formatPestNames({ t }, item.rows)}
      isSelected={item === crop}
      onPress={() => handleCropSelect(item)}
      testID='CropOption'
    />
  );

  return (
    <Section testID='UsesSection'>
      {otherCrops.length > 0 ? (
        <SelectField
          label={t('product_crop_field', { count: crops.length })}
          valueText={crop?.name}
          placeholder={t('product_crop_choose')}
          onPress={() => setIsPickerOpen(true)}
          testID='CropField'
        />
      ) : (
        <DetailField label={t('product_crop_field', { count: 1 })} value={crop.name} />
      )}
      {!crop && <Notice kind='warning' message={t('product_crop_missing')} />}
      {crop && hasConditionalDoses(crop.rows) && (
        <Notice message={t('product_conditional_doses')} />
      )}
      {(isFirstPass ? doses.slice(0, 1) : doses).map((doseUses) => (
        <DoseCard key={doseUses[0].id} product={product} uses={doseUses} pestId={pestId} />
      ))}
      {!isFirstPass && otherCrops.length > 0 && (
        <OtherCrops
          crops={otherCrops}
          pestId={pestId}
          onSelect={handleCropSelect}
          onShowAll={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <CropListSheet
          title={t('product_crop_choose')}
          crops={crops}
          renderItem={renderCropOption}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
};

export default UsesSection;
