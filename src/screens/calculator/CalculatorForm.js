import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText.js';
import DoseFields from '../../components/DoseFields.js';
import DoseRangeNotice from '../../components/DoseRangeNotice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { toEntryDraft } from '../../domain/dose/mix.js';
import { useCalculator } from '../../hooks/calculator/useCalculator.js';
import { useCalculatorInputs } from '../../hooks/calculator/useCalculatorInputs.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import CalculatorFooter from './CalculatorFooter.js';
import CalculatorResult from './CalculatorResult.js';
import PresetsButton from './PresetsButton.js';
import ProductSection from './ProductSection.js';
import SavePresetButton from './SavePresetButton.js';
import WaterFields from './WaterFields.js';

/** The calculator's fields, its live result and its actions. */
const CalculatorForm = ({ initialProduct, initialUseId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const calculator = useCalculator(initialProduct, initialUseId);
  const { form, selection, product, use } = calculator;

  const handleSave = form.handleSubmit((inputs) =>
    navigation.navigate('EntryForm', {
      productId: product?.id,
      useId: use?.id,
      draft: toEntryDraft(inputs),
    }),
  );

  // The spray volume's unit follows the treated unit: 200 L/ha must not become 200 mL/m².
  const clearSprayVolume = () => {
    form.setValue('sprayVolume', '');
    form.clearErrors('sprayVolume');
  };

  return (
    <Screen
      footer={<CalculatorFooter control={form.control} use={use} onSave={handleSave} />}
      testID='CalculatorScreen'
    >
      <ScreenHeader
        title={t('calculator_title')}
        actions={<PresetsButton calculator={calculator} />}
      />
      <ScrollBody>
        <ProductSection calculator={calculator} />
        <DoseFields form={form} onTreatedUnitChange={clearSprayVolume}>
          {use && <LiveRangeNotice control={form.control} use={use} />}
        </DoseFields>
        <WaterFields control={form.control} />
        <CalculatorResult control={form.control} />
        <SavePresetButton form={form} selection={selection} use={use} />
        <AppText variant='label' color='muted'>
          {t('disclaimer_short')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
};

const LiveRangeNotice = ({ control, use }) => {
  const { application } = useCalculatorInputs(control);
  return <DoseRangeNotice use={use} application={application} />;
};

export default CalculatorForm;
