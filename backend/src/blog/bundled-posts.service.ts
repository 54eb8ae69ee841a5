import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { idSchema, postContentSchema } from '@trip-planner/rules';
import type * as z from 'zod';
import { BUNDLED_DATA, readDataFolder } from '../catalog/bundled/data-files';
import { Clock } from '../common/clock';
import { Database, type Queries } from '../database/database';
import { readingMinutes } from './markdown';

const postFileSchema = postContentSchema.omit({ coverUrl: true }).extend({ id: idSchema });
export type BundledPost = z.infer<typeof postFileSchema>;

export function readBundledPosts(): BundledPost[] {
  return readDataFolder(BUNDLED_DATA, 'posts', postFileSchema);
}

/**
 * Stores the posts that ship with the product. A new one is published, and a changed one replaces
 * the old unless an editor has saved or deleted it.
 */
@Injectable()
export class BundledPostsService implements OnApplicationBootstrap {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.store(readBundledPosts());
  }

  store(posts: readonly BundledPost[]): Promise<void> {
    return this.db.transaction().execute(async tx => {
      for (const [at, post] of posts.entries()) {
        // A second apart, so that they are listed in the order of their files.
        await storePost(tx, post, this.clock.instant(-1000 * at));
      }
    });
  }
}

async function storePost(tx: Queries, { id, ...written }: BundledPost, now: string): Promise<void> {
  const content = { ...written, readingMinutes: readingMinutes(written.body) };
  // Of several processes that start together, only the first gets a row back.
  const isNew = await tx
    .insertInto('bundledPosts')
    .values({ id })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (isNew) {
    await tx
      .insertInto('posts')
      .values({ ...content, id, version: 1, createdAt: now, publishedAt: now })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await tx
      .updateTable('posts')
      .set(column => ({ ...content, version: column('version', '+', 1) }))
      .where(row => row.and({ id, editedAt: null }))
      .where(row => row.not(row.parens(row.and(content))))
      .execute();
  }
}
