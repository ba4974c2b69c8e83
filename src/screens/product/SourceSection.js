import { memo } from 'react';
import DetailField from '../../components/DetailField.js';
import Notice from '../../components/Notice.js';
import { formatScopes } from '../../domain/product/formatProduct.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import ReportButton from './ReportButton.js';
import Section from './Section.js';

/** The registration, the source of the data with its date, and the disclaimer. */
const SourceSection = ({ product }) => {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const { listedOn, validUntil, holderName, revisedAt } = product;

  return (
    <Section title={t('product_source_title')} testID='SourceSection'>
      <DetailField
        label={t('product_registration')}
        value={product.registrationNo}
        note={listedOn && t('product_listed_on', { date: formatDate(listedOn) })}
      />
      {Boolean(validUntil) && (
        <DetailField label={t('product_valid_until')} value={formatDate(validUntil)} />
      )}
      {Boolean(holderName) && <DetailField label={t('product_holder')} value={holderName} />}
      <DetailField label={t('product_scope')} value={formatScopes(translator, product)} />
      <DetailField
        label={t('product_source')}
        value={t(
          product.sourceKind === 'manufacturerSheet'
            ? 'product_source_sheet'
            : 'product_source_regulator',
        )}
        note={product.sourceName}
      />
      <DetailField label={t('product_revised')} value={revisedAt && formatDate(revisedAt)} />
      <ReportButton
        variant='outlined'
        productId={product.id}
        label={t('product_report')}
        testID='ReportButton'
      />
      <Notice message={t('disclaimer_short')} testID='ProductDisclaimer' />
    </Section>
  );
};

export default memo(SourceSection);
