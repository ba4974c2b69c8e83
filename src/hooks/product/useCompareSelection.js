import xor from 'lodash-es/xor.js';
import { useState } from 'react';

/** Holds up to two product ids marked for comparison. Marking a third unmarks the oldest. */
export const useCompareSelection = () => {
  const [selectedIds, setSelectedIds] = useState([]);
  return {
    selectedIds,
    toggleProduct: ({ id }) => setSelectedIds((ids) => xor(ids, [id]).slice(-2)),
    clearSelection: () => setSelectedIds([]),
  };
};
