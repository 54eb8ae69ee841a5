import { Injectable } from '@nestjs/common';
import { readBundledPlaces } from './bundled/bundledPlaces';
import { OpeningTables, tableSpan } from './hours/openingTables';
import { createSnapshot, type CatalogSnapshot } from './snapshot';

@Injectable()
export class CatalogService {
  private snapshot?: CatalogSnapshot;

  /** It may ask the database, so call it before a transaction and never inside one. */
  async current(): Promise<CatalogSnapshot> {
    const tables = new OpeningTables(tableSpan(new Date()));
    return (this.snapshot ??= createSnapshot(readBundledPlaces(), tables));
  }
}
