import { getCatalogCoverage } from '../../services/about/getCatalogCoverage.js';
import { useCatalogQuery } from '../queries.js';

/** Queries the catalog's coverage and sources. */
export const useCatalogCoverage = () => useCatalogQuery(['coverage'], getCatalogCoverage);
