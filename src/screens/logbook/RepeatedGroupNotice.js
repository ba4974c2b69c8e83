import Notice from '../../components/Notice.js';
import { useRepeatedGroup } from '../../hooks/logbook/useEntries.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Says when a stored or unsaved `entry` repeats a resistance group on its site. */
const RepeatedGroupNotice = ({ entry }) => {
  const { t, formatDate } = useTranslation();
  const { data: previous } = useRepeatedGroup(entry);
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
