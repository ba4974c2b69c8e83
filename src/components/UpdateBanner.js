import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import snakeCase from 'lodash-es/snakeCase.js';
import { useCheckForUpdate, useUpdateState } from '../hooks/update/useCatalogUpdate.js';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import Notice from './Notice.js';
import ProgressBar from './ProgressBar.js';
import { showToast } from './ToastHost.js';

/** The errors that only a newer app resolves, so a retry is not offered. */
const APP_UPGRADE_ERRORS = ['unsupportedSchema', 'tooLarge'];

/** Announces a pending catalog update and unread changes to favourites. Otherwise renders null. */
const UpdateBanner = () => {
  const state = useUpdateState();
  const changeCount = state.favouriteChanges.length;
  if (!state.availableVersion && changeCount === 0) return null;
  return (
    <View style={styles.banner} testID='UpdateBanner'>
      {state.availableVersion && <PendingUpdateNotice {...state} />}
      {changeCount > 0 && <FavouritesNotice changeCount={changeCount} />}
    </View>
  );
};

const PendingUpdateNotice = ({ status, error, progressPercent }) => {
  const { t } = useTranslation();
  const check = useCheckForUpdate();

  const handleRetry = async () => {
    if ((await check.mutateAsync()) !== 'offline') return;
    showToast({ kind: 'warning', title: t('update_offline'), message: t('update_offline_hint') });
  };

  if (status !== 'idle' && status !== 'failed') {
    const stepLabel = t(`update_step_${status}`);
    return (
      <Notice title={t('update_available')} message={stepLabel}>
        <View style={styles.progress}>
          <ProgressBar percent={progressPercent} label={stepLabel} />
        </View>
      </Notice>
    );
  }
  return (
    <Notice
      kind={error ? 'warning' : 'info'}
      title={t('update_available')}
      message={error && `${t('update_failed')} ${t(`update_error_${snakeCase(error)}`)}`}
    >
      {!APP_UPGRADE_ERRORS.includes(error) && (
        <Button
          isCompact
          variant='outlined'
          label={t(error ? 'retry' : 'update_install')}
          onPress={handleRetry}
          style={styles.action}
          testID='UpdateRetryButton'
        />
      )}
    </Notice>
  );
};

const FavouritesNotice = ({ changeCount }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <Notice
      kind='warning'
      title={t('update_favourites_changed', { count: changeCount })}
      message={t('update_favourites_hint')}
    >
      <Button
        isCompact
        variant='outlined'
        label={t('update_favourites_view')}
        onPress={() => navigation.navigate('CatalogUpdate')}
        style={styles.action}
        testID='ViewChangesButton'
      />
    </Notice>
  );
};

const styles = StyleSheet.create({
  banner: { gap: 10 },
  progress: { marginTop: 6 },
  action: { alignSelf: 'flex-start', marginTop: 6 },
});

export default UpdateBanner;
