/** The stack with only Home under the named screen, or Home alone. */
export const overHome = (name, params) => ({
  routes: [{ name: 'Tabs' }, ...(name ? [{ name, params }] : [])],
});
