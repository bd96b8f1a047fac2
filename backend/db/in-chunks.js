const IDS_PER_QUERY = 1000;

/** Runs `query(someIds)` over a list too long for one statement, and joins the rows. */
export async function inChunks(ids, query) {
  const rows = [];
  for (let at = 0; at < ids.length; at += IDS_PER_QUERY)
    rows.push(...(await query(ids.slice(at, at + IDS_PER_QUERY))));
  return rows;
}
