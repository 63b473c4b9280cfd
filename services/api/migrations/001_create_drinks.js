export async function up(knex) {
  await knex.raw('create extension if not exists pg_trgm');

  await knex.schema.createTable('drinks', table => {
    table.text('id').primary();
    table.text('barcode').unique();
    table.text('brand').notNullable();
    table.text('name').notNullable();
    table.integer('size_ml').notNullable();
    table.integer('caffeine_mg').notNullable();
    table.text('market').notNullable().index();
    table.enu('caffeine_basis', ['product', 'line']).notNullable();
    table.enu('source', ['seed', 'import']).notNullable();
    table.specificType('terms', 'tsvector').notNullable();
  });
  // Without fastupdate, a search never has to scan a list of pending entries after an import.
  for (const source of ['seed', 'import']) {
    await knex.raw(`
      create index drinks_${source}_terms_index on drinks using gin (terms)
      with (fastupdate = off) where source = '${source}'
    `);
  }

  await knex.schema.createTable('search_words', table => {
    table.text('word').primary();
  });
  await knex.raw(`
    create index search_words_trigram_index on search_words using gin (word gin_trgm_ops)
    with (fastupdate = off)
  `);
}

export async function down(knex) {
  await knex.schema.dropTable('search_words');
  await knex.schema.dropTable('drinks');
}
