/** A reporter for node:test that gives the reason of each skipped test or suite, one a line. */
export default async function* skipReporter(events) {
  for await (const { type, data } of events) {
    if (type === 'test:pass' && data.skip) yield `${data.skip}\n`;
  }
}
