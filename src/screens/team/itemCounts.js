/** Words for {documents, expenses}: "2 documents and 1 expense", or ''. */
export const itemCounts = (t, counts) =>
  ['documents', 'expenses']
    .filter(kind => counts[kind] > 0)
    .map(kind => t(`${kind}.count`, {count: counts[kind]}))
    .join(t('common.and'));
