import { normalizeAmount } from './amounts.js';
import { Decimal } from './decimal.js';
import { calculateExactTotal, calculateTotal } from './total.js';

/**
 * @typedef {object} LoadGroup - Identical tank loads.
 * @property {string} count - The number of loads.
 * @property {import('./amounts.js').Amount} product - The product in one load.
 * @property {string} waterL - The water in one load.
 * @property {number} fillRatio - The fraction of the tank that one load fills.
 */

/** The unit of the spray volume for each treated unit. */
export const SPRAY_UNITS = { ha: 'L/ha', m2: 'mL/m2', head: 'L/head' };

const LITRES_PER_SPRAY_UNIT = { ha: '1', m2: '0.001', head: '1' };

/** Converts parsed calculator inputs to an `Application`. */
export const toApplication = (inputs) => {
  const { dose, doseUnit, treatedQuantity, treatedUnit, liveWeightKg, sprayVolume } = inputs;
  const waterL =
    sprayVolume && treatedQuantity
      ? new Decimal(sprayVolume)
          .times(LITRES_PER_SPRAY_UNIT[treatedUnit])
          .times(treatedQuantity)
          .toFixed()
      : null;
  return { dose, doseUnit, treatedQuantity, treatedUnit, liveWeightKg, waterL };
};

const planLoads = (total, totalWaterL, tankL) => {
  const createGroup = (count, groupWaterL) => {
    const value = groupWaterL.times(total.value).div(totalWaterL.times(count));
    const waterL = groupWaterL.div(count);
    return {
      count: count.toFixed(),
      product: normalizeAmount({ value, unit: total.unit }),
      waterL: waterL.toFixed(),
      fillRatio: waterL.toNumber() / Number(tankL),
    };
  };

  const lastWaterL = totalWaterL.mod(tankL);
  const fullWaterL = totalWaterL.minus(lastWaterL);
  const fullCount = fullWaterL.div(tankL);
  const hasPartialLoad = lastWaterL.gt(0);
  return {
    equal: createGroup(fullCount.plus(hasPartialLoad ? 1 : 0), totalWaterL),
    full: fullCount.gt(0) ? createGroup(fullCount, fullWaterL) : null,
    partial: hasPartialLoad ? createGroup(new Decimal(1), lastWaterL) : null,
  };
};

/**
 * Calculates the mix for parsed calculator inputs. Nothing is rounded. `loads` needs a spray volume
 * and a tank, and gives two ways to divide the mix: `equal` loads, or `full` tanks and a `partial`.
 * @returns {{total: object, waterL: ?string, productPerHead: ?object,
 *   loads: ?{equal: LoadGroup, full: ?LoadGroup, partial: ?LoadGroup}}}
 */
export const calculateMix = (inputs) => {
  const application = toApplication(inputs);
  const { waterL } = application;
  const total = calculateExactTotal(application);
  const isAppliedPerHead = inputs.treatedUnit === 'head' && !waterL;
  return {
    total,
    waterL,
    productPerHead: isAppliedPerHead
      ? calculateExactTotal({ ...application, treatedQuantity: '1' })
      : null,
    loads: waterL && inputs.tankL ? planLoads(total, new Decimal(waterL), inputs.tankL) : null,
  };
};

/** Converts parsed calculator inputs to the `draft` that pre-fills a logbook entry. */
export const toEntryDraft = (inputs) => {
  const application = toApplication(inputs);
  const total = calculateTotal(application);
  return { ...application, totalProduct: total.value, totalUnit: total.unit };
};
