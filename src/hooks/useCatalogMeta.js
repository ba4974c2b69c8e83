import { getCatalogMeta } from '../services/catalog/catalogMeta.js';
import { useCatalogQuery } from './queries.js';

/** Queries the active catalog's `{version, publishedAt, productCount, schemaVersion}`. */
export const useCatalogMeta = () => useCatalogQuery(['meta'], getCatalogMeta);
