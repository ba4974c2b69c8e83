import Notice from '../../components/Notice.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Names the `previous` application of a repeated resistance group: a `findRepeatedGroup` result. */
const RepeatedGroupNotice = ({ previous }) => {
  const { t, formatDate } = useTranslation();
  if (!previous) return null;
  return (
    <Notice
      kind='warning'
      title={t('logbook_rotation_title', { groups: previous.sharedKeys.join(', ') })}
      message={t('logbook_rotation_message', {
        tradeName: previous.tradeName,
        date: formatDate(previous.date),
      })}
      testID='RepeatedGroupNotice'
    />
  );
};

export default RepeatedGroupNotice;
