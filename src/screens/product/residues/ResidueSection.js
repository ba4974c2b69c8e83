import Search from 'lucide-react-native/icons/search';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import QueryBoundary from '../../../components/QueryBoundary.js';
import ResidueLimits from '../../../components/ResidueLimits.js';
import { formatResidueNote } from '../../../domain/product/residues.js';
import { groupByCrop } from '../../../domain/product/uses.js';
import { useResidueLimits } from '../../../hooks/product/useResidueLimits.js';
import { useStyles } from '../../../hooks/useTheme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import CropListSheet from '../CropListSheet.js';
import Section from '../Section.js';

const PREVIEW_CROP_COUNT = 2;

/** Returns the limits of `crop`, which may be none, or without a crop those of the first crops. */
const selectPreviewCrops = (limitCrops, crop) =>
  crop
    ? [limitCrops.find(({ id }) => id === crop.id) ?? { ...crop, rows: [] }]
    : limitCrops.slice(0, PREVIEW_CROP_COUNT);

/** The residue limits for the displayed `crop`, and a searchable sheet with those of all crops. */
const ResidueSection = ({ product, crop }) => {
  const { t } = useTranslation();
  const limitsQuery = useResidueLimits(product.id);
  return (
    <Section title={t('product_residues')} testID='ResidueSection'>
      <QueryBoundary query={limitsQuery}>
        {(limits) => <LimitsPreview product={product} crop={crop} limits={limits} />}
      </QueryBoundary>
    </Section>
  );
};

const LimitsPreview = ({ product, crop, limits }) => {
  const styles = useStyles(createStyles);
  const translator = useTranslation();
  const { t } = translator;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const limitCrops = useMemo(() => groupByCrop(limits), [limits]);
  const previewCrops = selectPreviewCrops(limitCrops, crop);
  const note = formatResidueNote(translator, limits);

  return (
    <>
      {limitCrops.length === 0 ? (
        <AppText variant='paragraph'>{t('not_available')}</AppText>
      ) : (
        previewCrops.map((item) => <CropLimits key={item.id} product={product} crop={item} />)
      )}
      <AppText color='muted'>{note}</AppText>
      {limitCrops.some((item) => !previewCrops.includes(item)) && (
        <Button
          variant='outlined'
          isCompact
          icon={Search}
          label={t('product_residues_all', { count: limitCrops.length })}
          onPress={() => setIsSheetOpen(true)}
          testID='AllResidueLimitsButton'
        />
      )}
      {isSheetOpen && (
        <CropListSheet
          title={t('product_residues')}
          crops={limitCrops}
          ListHeaderComponent={
            <AppText color='muted' style={styles.sheetRow}>
              {note}
            </AppText>
          }
          renderItem={({ item }) => (
            <CropLimits product={product} crop={item} style={styles.sheetRow} />
          )}
          tabIndex={0}
          onClose={() => setIsSheetOpen(false)}
          testID='ResidueSheet'
        />
      )}
    </>
  );
};

const CropLimits = ({ product, crop, style }) => (
  <View style={style} testID='CropLimits'>
    <AppText variant='row' font='bold'>
      {crop.name}
    </AppText>
    <ResidueLimits product={product} limits={crop.rows} />
  </View>
);

const createStyles = (theme) => ({
  sheetRow: {
    paddingHorizontal: theme.gutter,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
});

export default memo(ResidueSection);
