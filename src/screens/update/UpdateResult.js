import snakeCase from 'lodash-es/snakeCase.js';
import Notice from '../../components/Notice.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const describeResult = ({ error, availableVersion, lastCheckAt, lastOutcome }, t) => {
  if (lastOutcome === 'offline') {
    return { kind: 'warning', title: t('update_offline'), message: t('update_offline_hint') };
  }
  if (error) {
    const message = t(`update_error_${snakeCase(error)}`);
    return { kind: 'error', title: t('update_failed'), message };
  }
  if (availableVersion) return { kind: 'info', title: t('update_available') };
  if (!lastCheckAt) return { kind: 'info', title: t('update_not_checked') };
  return {
    kind: 'success',
    title: t(lastOutcome === 'updated' ? 'update_done' : 'update_up_to_date'),
  };
};

/** The result of the last check. */
const UpdateResult = (state) => {
  const { t } = useTranslation();
  return <Notice role='alert' testID='UpdateResult' {...describeResult(state, t)} />;
};

export default UpdateResult;
