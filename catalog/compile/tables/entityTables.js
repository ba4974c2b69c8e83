import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';
import { toSortKey } from '../../../src/domain/text.js';
import { toSlug } from '../keys.js';
import { listIngredients } from '../rules/composition.js';
import { buildSearchTerms } from './searchTerms.js';

/** Lists the entities that the records refer to, and `otherEntities`, with their product counts. */
const collectEntities = (records, listEntities, otherEntities = []) => {
  const productCounts = new Map(otherEntities.map((entity) => [entity, 0]));
  for (const record of records) {
    for (const entity of uniq(listEntities(record)).filter(Boolean)) {
      productCounts.set(entity, (productCounts.get(entity) ?? 0) + record.productCount);
    }
  }
  const rows = [...productCounts].map(([entity, productCount]) => ({
    ...entity,
    sortKey: toSortKey(entity.name),
    productCount,
  }));
  return sortBy(rows, 'id');
};

const collectPests = (records) => {
  const usesByPestId = groupBy(
    records.flatMap(({ labelUses }) => labelUses),
    'pest.id',
  );
  return collectEntities(records, ({ labelUses }) => labelUses.map(({ pest }) => pest)).map(
    (pest) => {
      const labelNames = uniq(usesByPestId[pest.id].map(({ columns }) => columns.pestName));
      return { ...pest, synonyms: [...pest.synonyms, ...labelNames] };
    },
  );
};

const buildProhibitionRow = (row) => ({
  id: toSlug(row.id),
  name: row.name_es,
  nameEn: row.name_en,
  since: row.since,
  source: row.source,
});

/** Builds the entity tables and their search terms. Vocabulary that nothing refers to stays out. */
export const buildEntityTables = (records, residueLimits, prohibitionRows) => {
  const companies = collectEntities(records, ({ company, holder }) => [company, holder]);
  const ingredients = collectEntities(
    records,
    ({ components }) => listIngredients(components),
    residueLimits.map(({ ingredient }) => ingredient),
  );
  const crops = collectEntities(
    records,
    ({ labelUses, registeredCrops }) => [...labelUses.map(({ crop }) => crop), ...registeredCrops],
    residueLimits.map(({ crop }) => crop),
  );
  const pests = collectPests(records);
  const prohibitions = sortBy(prohibitionRows.map(buildProhibitionRow), 'id');

  const entitiesByKind = {
    ingredient: ingredients,
    company: companies,
    crop: crops,
    pest: pests,
    prohibition: prohibitions,
  };
  return {
    companies,
    ingredients,
    prohibitions,
    crops,
    pests,
    formulations: collectEntities(records, ({ formulation }) => [formulation]),
    searchTerms: Object.entries(entitiesByKind).flatMap(([kind, entities]) =>
      entities.flatMap((entity) => buildSearchTerms(kind, entity)),
    ),
  };
};
