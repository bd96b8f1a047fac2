/** Members from before this have seat 0, which is also what their phones take themselves to hold. */
export async function up(db) {
  await db.schema
    .alterTable('trip_members')
    .addColumn('seat', 'integer', (column) => column.defaultTo(0))
    .execute();
}
