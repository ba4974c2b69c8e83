import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import ValueRow from '../../components/ValueRow.js';
import { formatNumber } from '../../domain/numbers.js';
import { useCheckForUpdate, useUpdateState } from '../../hooks/update/useCatalogUpdate.js';
import { useCatalogMeta } from '../../hooks/useCatalogMeta.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import FavouriteChanges from './FavouriteChanges.js';
import UpdateResult from './UpdateResult.js';
import UpdateSteps, { UPDATE_STEPS } from './UpdateSteps.js';

/** The installed catalog, the state of the last or running update, and "check now". */
const CatalogUpdateScreen = () => {
  const { t, formatDate, formatDateTime } = useTranslation();
  const metaQuery = useCatalogMeta();
  const state = useUpdateState();
  const check = useCheckForUpdate();
  const isRunning = UPDATE_STEPS.includes(state.status);

  const checkButton = (
    <Button
      icon={RefreshCw}
      label={t('update_check_now')}
      isBusy={isRunning}
      onPress={() => check.mutate()}
      testID='CheckNowButton'
    />
  );

  return (
    <Screen footer={checkButton} testID='CatalogUpdateScreen'>
      <ScreenHeader title={t('update_title')} />
      <ScrollBody>
        {isRunning ? <UpdateSteps {...state} /> : <UpdateResult {...state} />}
        {state.favouriteChanges.length > 0 && <FavouriteChanges items={state.favouriteChanges} />}
        <QueryBoundary query={metaQuery}>
          {(meta) => (
            <Card>
              <ValueRow
                label={t('update_version')}
                value={meta.version}
                testID='InstalledVersion'
              />
              <ValueRow label={t('update_published')} value={formatDate(meta.publishedAt)} />
              <ValueRow label={t('update_products')} value={formatNumber(meta.productCount)} />
              <ValueRow
                label={t('update_last_check')}
                value={state.lastCheckAt ? formatDateTime(state.lastCheckAt) : t('update_never')}
                testID='LastCheck'
              />
            </Card>
          )}
        </QueryBoundary>
        <AppText color='muted'>{t('update_explanation')}</AppText>
      </ScrollBody>
    </Screen>
  );
};

export default CatalogUpdateScreen;
