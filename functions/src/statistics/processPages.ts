/**
 * Processes the items of each page concurrently. One item's failure does not stop the others: it is thrown at the end,
 * so that the scheduler retries the job.
 */
export async function processPages<Item>(
  pages: AsyncIterable<Item[]>,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of pages) {
    await Promise.all(page.map((item) => processItem(item).catch((error: unknown) => errors.push(error))));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} items failed, first: ${String(errors[0])}`);
}
