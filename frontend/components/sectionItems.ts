import { getRowPosition, type RowPosition } from './GroupedRow';

/** An item of a `ScreenList` whose rows are grouped under headers. */
export type SectionItem<Header, Row> =
  | { type: 'header'; key: string; header: Header; rowCount: number }
  | { type: 'row'; key: string; row: Row; position: RowPosition };

/** Lists the header and the rows of one section, or nothing when `rows` is empty. `header` is also its key. */
export function listSectionItems<Header extends string, Row>(
  header: Header,
  rows: readonly Row[],
  getRowKey: (row: Row) => string,
): SectionItem<Header, Row>[] {
  if (rows.length === 0) return [];
  return [
    { type: 'header', key: header, header, rowCount: rows.length },
    ...rows.map((row, index) => ({
      type: 'row' as const,
      key: getRowKey(row),
      row,
      position: getRowPosition(index, rows.length),
    })),
  ];
}
