import Notice from '../../components/Notice.js';
import QueryErrorNotice from '../../components/QueryErrorNotice.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Names the previous application of a repeated resistance group. `query` runs `findRepeatedGroup`. */
const RepeatedGroupNotice = ({ query }) => {
  const { t, formatDate } = useTranslation();
  if (query.isError) {
    return <QueryErrorNotice query={query} message={t('logbook_rotation_load_error')} />;
  }
  const previous = query.data;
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
