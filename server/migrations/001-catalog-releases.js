export const name = '001-catalog-releases';

/** Creates the release table. Rows are inserted once and never updated. */
export const up = (knex) =>
  knex.schema.createTable('catalog_releases', (table) => {
    table.integer('version').primary();
    // ISO text, so that the API repeats the payload's `publishedAt` exactly.
    table.text('published_at').notNullable();
    table.integer('schema_version').notNullable();
    table.integer('product_count').notNullable();
    table.text('payload_sha256').notNullable();
    table.integer('payload_byte_count').notNullable();
    table.binary('payload_gzip').notNullable();
  });

/** Drops the release table. */
export const down = (knex) => knex.schema.dropTable('catalog_releases');
