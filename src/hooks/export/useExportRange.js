import { useState } from 'react';
import { getShortcutRanges } from '../../domain/export/dateRanges.js';
import { useAppContext } from '../useAppContext.js';
import { useFullRange } from './useExport.js';

/**
 * Holds the export's `range` (`{startDate, endDate}`): that of `shortcut`, one of `shortcuts`, or a
 * custom one when `shortcut` is null. The shortcut `all` follows `clientId`.
 */
export const useExportRange = (clientId) => {
  const { clock } = useAppContext();
  const { data: fullRange } = useFullRange(clientId);
  const [{ shortcut, customRange }, setChoice] = useState({ shortcut: 'thisMonth' });
  const calendarRanges = getShortcutRanges(clock.now());
  const ranges = { ...calendarRanges, all: fullRange ?? calendarRanges.thisYear };
  return {
    range: customRange ?? ranges[shortcut],
    shortcut,
    shortcuts: Object.keys(ranges),
    setShortcut: (name) => setChoice({ shortcut: name }),
    setRange: (range) => setChoice({ shortcut: null, customRange: range }),
  };
};
