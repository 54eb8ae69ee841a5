import { cursorQuerySchema, type Page } from '@trip-planner/rules';
import { sql, type Expression, type SqlBool } from 'kysely';
import { createZodDto } from 'nestjs-zod';
import { ApiError } from './api-error';

export const PAGE_SIZE = 30;

export class CursorQueryDto extends createZodDto(cursorQuerySchema) {}

/** Where a page ended: the last row's sort value, and its id to settle ties. */
export type Position = [sortValue: string, id: string];

export function toCursor(position: Position): string {
  return Buffer.from(position.join('|')).toString('base64url');
}

export function readCursor(cursor: string | undefined): Position | undefined {
  if (!cursor) {
    return undefined;
  }
  const [, sortValue, id] =
    /^([ -{]+)\|([ -{]+)$/.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!sortValue || !id) {
    throw ApiError.malformed('cursor: Send the nextCursor of the page before.');
  }
  return [sortValue, id];
}

/** Makes a page from a query that was limited to `PAGE_SIZE + 1` rows. */
export function toPage<Row, Item>(
  rows: readonly Row[],
  positionOf: (row: Row) => Position,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(row => toItem(row)),
    nextCursor: last ? toCursor(positionOf(last)) : null,
  };
}

/** A list that is never split. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Keeps the rows that follow `position` in a list that is sorted by both columns, descending. */
export function beforePosition(
  sortColumn: string,
  idColumn: string,
  position: Position | undefined,
): Expression<SqlBool> {
  return position
    ? sql`(${sql.ref(sortColumn)}, ${sql.ref(idColumn)}) < (${position[0]}, ${position[1]})`
    : sql`true`;
}
