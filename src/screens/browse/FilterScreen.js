import { useCallback, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import SecondPass from '../../components/SecondPass.js';
import { PRODUCT_TYPES, TOX_CATEGORIES, USE_SCOPES } from '../../domain/catalog/constants.js';
import { hasUseCondition, toggleFilterValue } from '../../domain/search/productFilter.js';
import { useFilteredProductCount } from '../../hooks/browse/useFilteredProducts.js';
import { useFilterSelections } from '../../hooks/browse/useFilterSelections.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FilterChoices from './FilterChoices.js';
import FilterPickerField from './FilterPickerField.js';
import FilterPickerSheet from './FilterPickerSheet.js';

/** The advanced filter, with a live count. The optional `filter` param is its initial value. */
const FilterScreen = ({ navigation, route }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter ?? {});
  const [pickerKind, setPickerKind] = useState(null);
  const { selections } = useFilterSelections(filter);
  const countQuery = useFilteredProductCount(filter);

  const toggleValue = useCallback(
    (field, value) => setFilter((current) => toggleFilterValue(current, field, value)),
    [],
  );

  const applyFilter = () => navigation.navigate('ProductList', { filter });

  const renderChoices = (field, values) => (
    <FilterChoices
      field={field}
      values={values}
      selectedValues={filter[field]}
      onToggle={toggleValue}
    />
  );

  const renderPickerField = (kind) => (
    <FilterPickerField
      kind={kind}
      selections={selections}
      onOpen={setPickerKind}
      onToggle={toggleValue}
    />
  );

  return (
    <Screen
      testID='FilterScreen'
      footer={
        <>
          <LiveCount countQuery={countQuery} testID='FilterCount' />
          <ButtonRow>
            <Button
              variant='outlined'
              label={t('filter_clear')}
              onPress={() => setFilter({})}
              testID='ClearFilterButton'
            />
            <Button label={t('filter_apply')} onPress={applyFilter} testID='ApplyFilterButton' />
          </ButtonRow>
        </>
      }
    >
      <ScreenHeader isModal title={t('filter_title')} />
      <ScrollBody isFullWidth>
        {renderChoices('types', PRODUCT_TYPES)}
        {renderPickerField('crop')}
        {renderPickerField('pest')}
        {hasUseCondition(filter) && (
          <Notice message={t('filter_use_table_only')} style={styles.notice} />
        )}
        {renderPickerField('ingredient')}
        {renderPickerField('company')}
        <SecondPass>
          {renderPickerField('formulation')}
          {renderPickerField('group')}
          {renderChoices('toxCategories', TOX_CATEGORIES)}
          {renderChoices('scopes', USE_SCOPES)}
        </SecondPass>
      </ScrollBody>
      {pickerKind && (
        <FilterPickerSheet
          kind={pickerKind}
          filter={filter}
          status={<LiveCount countQuery={countQuery} />}
          onToggle={toggleValue}
          onClose={() => setPickerKind(null)}
        />
      )}
    </Screen>
  );
};

const formatCount = (t, { data: count, isError }) => {
  if (isError) return t('error_load');
  if (count === undefined) return t('loading');
  return count === 0 ? t('filter_zero_count') : t('product_count', { count });
};

const LiveCount = ({ countQuery, testID }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <AppText
      accessibilityLiveRegion='polite'
      variant='row'
      font='bold'
      style={styles.count}
      testID={testID}
    >
      {formatCount(t, countQuery)}
    </AppText>
  );
};

const createStyles = (theme) => ({
  notice: { marginHorizontal: theme.gutter, marginBottom: 14 },
  count: { textAlign: 'center' },
});

export default FilterScreen;
