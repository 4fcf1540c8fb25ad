/** Downloads a CSV file. */
export async function offerCsv(name: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
