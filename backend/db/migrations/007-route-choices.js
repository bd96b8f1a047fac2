/** `avoid` is a JSON list of kinds of road. Trips from before this avoid nothing, and have no via points. */
export async function up(db) {
  await db.schema
    .alterTable('trips')
    .addColumn('avoid', 'text', (column) => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema
    .alterTable('stops')
    .addColumn('via', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
