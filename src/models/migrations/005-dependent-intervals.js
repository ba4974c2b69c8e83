/** Adds to `undatedIntervals` the intervals whose end depends on an unknown re-entry. */
export default ['preHarvestDays', 'grazingDays'].map(
  (field) => `UPDATE logEntries SET undatedIntervals = undatedIntervals || ',${field}:afterReentry'
    WHERE treatmentKind <> 'animals' AND reentryHours IS NULL AND ${field} IS NOT NULL`,
);
