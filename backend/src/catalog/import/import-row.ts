import type { PlacePatch } from '../place';

export type RowFields = Omit<PlacePatch, 'id' | 'cityId' | 'sources'>;

/** One place as a file gives it, whatever the file's format. */
export interface ImportRow {
  /** "Row 12" or "node/123" */
  where: string;
  id?: string;
  /** A city's id or name. */
  city?: string;
  names: string[];
  fields: RowFields;
  /** Used only if the row turns out to be a new place. */
  whenNew?: RowFields;
  /** The currency that the price was written in, as a code or a sign. */
  currencies?: string[];
  /** A café, shop, hotel or stop, which is often named after the sight beside it. */
  mayBorrowName?: boolean;
  /** An extract holds much that is no sight of ours, so such a row is skipped and not refused. */
  fromOsm: boolean;
}

export interface ImportFile {
  rows: ImportRow[];
  /** The day on which the data was taken, where the file says. */
  date?: string;
  notes: string[];
}
