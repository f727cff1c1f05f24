/** An item of a virtualized list: a `SectionTitle`, or a row with its `RowSurface` position. */
export type SectionItem<Row> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

/** Flattens `sections` into list items, and omits the sections that have no rows. */
export function createSectionItems<Row>(
  sections: { title?: string; rows: Row[] }[],
  getRowKey: (row: Row) => string,
): SectionItem<Row>[] {
  return sections.flatMap(({ title, rows }, sectionIndex): SectionItem<Row>[] => {
    const rowItems = rows.map((row, index) => ({
      type: 'row' as const,
      key: getRowKey(row),
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    if (title === undefined || rows.length === 0) return rowItems;
    return [{ type: 'title', key: `title${sectionIndex}`, title }, ...rowItems];
  });
}
