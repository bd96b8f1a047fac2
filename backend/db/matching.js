/** A `where` for the rows whose columns equal `values`. */
export const matching = (values) => (row) => row.and(values);
