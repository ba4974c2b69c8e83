import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import DetailField from '../../../components/DetailField.js';
import SecondPass from '../../../components/SecondPass.js';
import { formatInterval } from '../../../domain/product/formatInterval.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import ReportButton from '../ReportButton.js';
import Section from '../Section.js';
import ApplicationButtons from './ApplicationButtons.js';
import SameRegistrationLinks from './SameRegistrationLinks.js';

/** The uses of a product without doses. `crops` are those that the regulator's record names. */
const NoUseTableSection = ({ product, crops, cropId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const useId = product.uses.find((use) => use.cropId === cropId)?.id;

  return (
    <Section testID='NoUseTableSection'>
      <Card>
        <AppText variant='row' font='bold' role='heading'>
          {t('product_no_uses_title')}
        </AppText>
        <AppText>{t('product_no_uses_message')}</AppText>
        <ApplicationButtons
          onNavigate={(routeName) =>
            navigation.navigate(routeName, { productId: product.id, useId })
          }
        />
        <ReportButton
          variant='text'
          productId={product.id}
          label={t('product_report_missing')}
          testID='ReportMissingButton'
        />
      </Card>
      <SecondPass>
        <SameRegistrationLinks productId={product.id} />
        {crops.length > 0 && (
          <DetailField
            label={t('product_registry_crops')}
            value={crops.map(({ name }) => name).join(', ')}
            note={t('product_registry_crops_note')}
            testID='RegistryCrops'
          />
        )}
        {product.reentryHours !== null && (
          <DetailField
            label={t('interval_reentry')}
            value={formatInterval(t, product.reentryHours, 'hours')}
          />
        )}
      </SecondPass>
    </Section>
  );
};

export default NoUseTableSection;
