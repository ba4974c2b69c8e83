/** Recomputes `undatedIntervals` for pigs, which need no milk withdrawal. */
export default [
  `UPDATE logEntries
    SET undatedIntervals = CASE
      WHEN meatWithdrawalDays IS NULL THEN 'meatWithdrawalDays'
      WHEN meatWithdrawalDays = 'never' THEN 'meatWithdrawalDays:never'
    END
    WHERE treatmentKind = 'animals' AND cropId = 'porcinos-en-engorda'
      AND milkWithdrawalDays IS NULL`,
];
