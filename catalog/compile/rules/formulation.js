/**
 * Returns `{formulation, formulationOrigin}` from the trade names, otherwise from the formulation
 * code of the registration number, otherwise with both null.
 */
export const inferFormulation = (formulations, tradeNames, formulationCode) => {
  const fromNames = formulations.findByTradeNames(tradeNames, formulationCode);
  if (fromNames) return { formulation: fromNames, formulationOrigin: 'tradeName' };
  const fromCode = formulations.findByCode(formulationCode);
  if (fromCode) return { formulation: fromCode, formulationOrigin: 'registrationNo' };
  return { formulation: null, formulationOrigin: null };
};
