import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ValueRow from '../../components/ValueRow.js';
import { formatAmount, formatLitres } from '../../domain/dose/amounts.js';
import { calculateMix } from '../../domain/dose/mix.js';
import { formatDose, formatTreatedQuantity } from '../../domain/dose/units.js';
import { formatNumber } from '../../domain/numbers.js';
import { useCalculatorInputs } from '../../hooks/calculator/useCalculatorInputs.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import TankDrawing from './TankDrawing.js';

/** The mix for the values on screen. It shows no number while any of them is invalid. */
const CalculatorResult = ({ control }) => {
  const { t } = useTranslation();
  const { inputs } = useCalculatorInputs(control);
  return (
    <Card testID='CalculatorResult'>
      {inputs ? (
        <MixSummary inputs={inputs} />
      ) : (
        <AppText color='muted'>{t('calculator_incomplete')}</AppText>
      )}
    </Card>
  );
};

const MixSummary = ({ inputs }) => {
  const { t } = useTranslation();
  const { total, waterL, productPerHead, loads } = calculateMix(inputs);
  return (
    <>
      <AppText font='bold' role='heading'>
        {t(inputs.liveWeightKg ? 'calculator_summary_live_weight' : 'calculator_summary', {
          dose: formatDose(inputs, t),
          quantity: formatTreatedQuantity(inputs, t),
          weight: inputs.liveWeightKg,
        })}
      </AppText>
      <MixRow label={t('dose_total')} product={total} waterL={waterL} />
      {productPerHead && <MixRow label={t('calculator_per_head')} product={productPerHead} />}
      {loads && <EqualLoads loads={loads} />}
      {loads?.full && loads.partial && <FullLoads loads={loads} />}
      {!loads && waterL && <AppText color='muted'>{t('calculator_needs_tank')}</AppText>}
      {!loads && inputs.tankL && <AppText color='muted'>{t('calculator_needs_spray')}</AppText>}
    </>
  );
};

const EqualLoads = ({ loads: { equal, full, partial } }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={styles.section} testID='EqualLoads'>
      {partial && (
        <AppText font='bold' role='heading'>
          {t(full ? 'calculator_equal_loads' : 'calculator_no_full_tank')}
        </AppText>
      )}
      <TankDrawing count={Number(equal.count)} fillRatio={equal.fillRatio} />
      <ValueRow label={t('calculator_tank_count')} value={formatNumber(equal.count)} isTotal />
      <MixRow label={t('calculator_per_tank')} product={equal.product} waterL={equal.waterL} />
    </View>
  );
};

const FullLoads = ({ loads: { equal, full, partial } }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const fullLabel = t('calculator_full_tank', {
    count: Number(full.count),
    countText: formatNumber(full.count),
  });
  return (
    <View style={styles.section} testID='FullLoads'>
      <AppText font='bold' role='heading'>
        {t('calculator_full_loads')}
      </AppText>
      <TankDrawing count={Number(equal.count)} fillRatio={1} lastFillRatio={partial.fillRatio} />
      <MixRow label={fullLabel} product={full.product} waterL={full.waterL} />
      <MixRow label={t('calculator_last_tank')} product={partial.product} waterL={partial.waterL} />
    </View>
  );
};

/** An amount of product, always with the water that it goes into. */
const MixRow = ({ label, product, waterL }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View accessible>
      <ValueRow label={label} value={formatAmount(product)} isTotal />
      {waterL && (
        <AppText variant='row' style={styles.water}>
          {t('calculator_in_water', { water: formatLitres(waterL) })}
        </AppText>
      )}
    </View>
  );
};

const createStyles = (theme) => ({
  section: { gap: 10, paddingTop: 12, borderTopWidth: 1, borderTopColor: theme.colors.outline },
  water: { textAlign: 'right' },
});

export default CalculatorResult;
