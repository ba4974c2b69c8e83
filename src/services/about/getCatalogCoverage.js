/** Returns the catalog's product counts by use scope, and the size and dates of each source. */
export const getCatalogCoverage = async (catalog) => ({
  scopes: await catalog.query(`
    SELECT scope, sum(productCount) AS productCount, sum(productCount * hasUseTable) AS useTableCount
    FROM recordScopes JOIN records ON records.id = recordId
    GROUP BY scope ORDER BY productCount DESC`),
  registry: await catalog.queryOne(`
    SELECT count(DISTINCT registrationNo) AS count, max(listedOn) AS date
    FROM records WHERE listedOn IS NOT NULL`),
  sheets: await catalog.query(`
    SELECT sourceName, count(*) AS count, min(revisedAt) AS firstDate, max(revisedAt) AS lastDate
    FROM records WHERE sourceKind = 'manufacturerSheet'
    GROUP BY sourceName ORDER BY count DESC, sourceName`),
  residueLimits: await catalog.query(`
    SELECT authority, count(*) AS count, max(asOf) AS date FROM residueLimits GROUP BY authority`),
  prohibitions: await catalog.query(`
    SELECT source, count(*) AS count, max(since) AS date FROM prohibitions GROUP BY source`),
});
