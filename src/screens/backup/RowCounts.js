import ValueRow from '../../components/ValueRow.js';
import { formatNumber } from '../../domain/numbers.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getTableLabel } from './backupLabels.js';

const LISTED_TABLES = ['clients', 'sites', 'logEntries', 'calcPresets', 'favourites'];

/** A line for each kind of user data, with its count from `counts`. */
const RowCounts = ({ counts }) => {
  const { t } = useTranslation();
  return LISTED_TABLES.map((tableName) => (
    <ValueRow
      key={tableName}
      label={getTableLabel(tableName, t)}
      value={formatNumber(counts[tableName])}
    />
  ));
};

export default RowCounts;
