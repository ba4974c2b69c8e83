import { formatNumber } from '../numbers.js';
import { joinParts } from '../product/formatProduct.js';

/** Returns the client and the area of a site, each when present: `Rancho Norte · 4 ha`. */
export const formatSiteSubtitle = ({ clientName, areaHa }) =>
  joinParts([clientName, areaHa && `${formatNumber(areaHa)} ha`]);
