import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import LabelUseSheet from '../../components/LabelUseSheet.js';
import { formatUseName } from '../../domain/product/formatProduct.js';
import ProductPickerSheet from '../../components/ProductPickerSheet.js';
import QueryErrorNotice from '../../components/QueryErrorNotice.js';
import SelectField from '../../components/SelectField.js';
import ToxicBadge from '../../components/ToxicBadge.js';
import { getLabelRange } from '../../domain/dose/labelDose.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The optional product, its use row, and what the label says about that use. */
const ProductSection = ({ calculator }) => {
  const { selection, productQuery, product, use, selectProduct, selectUse } = calculator;
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isWithdrawn = Boolean(selection.productId) && product === null;

  return (
    <>
      <SelectField
        label={t('product')}
        placeholder={t('calculator_product_placeholder')}
        valueText={product?.tradeName ?? selection.tradeName}
        error={isWithdrawn ? t('withdrawn_from_catalog') : undefined}
        icon={Search}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => selectProduct(null)}
        testID='CalculatorProductField'
      />
      <ProductPickerSheet
        isOpen={isPickerOpen}
        title={t('product')}
        onSelect={selectProduct}
        onClose={() => setIsPickerOpen(false)}
      />
      {productQuery.isError && (
        <QueryErrorNotice query={productQuery} message={t('dose_label_load_error')} />
      )}
      {product?.hasUseTable && <UseField uses={product.uses} use={use} onSelect={selectUse} />}
      {product && <LabelCard product={product} use={use} />}
    </>
  );
};

const UseField = ({ uses, use, onSelect }) => {
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('calculator_use')}
        placeholder={t('calculator_use_placeholder')}
        valueText={use && formatUseName(use, language)}
        onPress={() => setIsOpen(true)}
        testID='CalculatorUseField'
      />
      <LabelUseSheet
        isOpen={isOpen}
        uses={uses}
        selectedId={use?.id}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

const getInstructionKey = (product, use) => {
  if (!use && product.hasUseTable) return 'calculator_choose_use';
  if (!use?.doseText) return 'calculator_no_label_dose';
  return getLabelRange(use) ? null : 'calculator_unparsed_dose';
};

const LabelCard = ({ product, use }) => {
  const { t, formatDate } = useTranslation();
  const instructionKey = getInstructionKey(product, use);
  const hasDatedDose = Boolean(use?.doseText && product.revisedAt);
  return (
    <Card style={styles.card} testID='LabelCard'>
      <View style={styles.header}>
        <AppText variant='label' color='muted' style={styles.source}>
          {hasDatedDose
            ? t('calculator_label_dose_dated', { date: formatDate(product.revisedAt) })
            : t('dose_on_label')}
        </AppText>
        <ToxicBadge toxCategory={product.toxCategory} />
      </View>
      {use?.doseText && (
        <AppText variant='title' font='bold'>
          {use.doseText}
        </AppText>
      )}
      {use?.timing && <AppText>{use.timing}</AppText>}
      {use?.method && <AppText>{use.method}</AppText>}
      {instructionKey && <AppText font='medium'>{t(instructionKey)}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  source: { flex: 1 },
});

export default ProductSection;
