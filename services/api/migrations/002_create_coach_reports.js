export async function up(knex) {
  await knex.schema.createTable('coach_reports', table => {
    table.bigIncrements('id');
    table.text('text').notNullable();
    // A date without a time, so that a report cannot be matched to a line in a proxy's access log.
    table.date('reported_on').notNullable().defaultTo(knex.raw('current_date')).index();
  });
}

export async function down(knex) {
  await knex.schema.dropTable('coach_reports');
}
