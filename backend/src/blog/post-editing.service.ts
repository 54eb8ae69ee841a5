import { Injectable } from '@nestjs/common';
import {
  ERROR_CODES,
  type BlogPost,
  type CreatePostRequest,
  type SavePostRequest,
  type UpdatePostRequest,
} from '@trip-planner/rules';
import { randomUUID } from 'node:crypto';
import { CatalogService } from '../catalog';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import type { PostRow } from './blog.tables';
import { readingMinutes } from './markdown';
import { noSuchPost, PostsService } from './posts.service';

type PostChange = Omit<PostRow, 'id' | 'createdAt' | 'version' | 'publishedAt'> &
  Partial<Pick<PostRow, 'publishedAt'>>;

@Injectable()
export class PostEditingService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly catalogs: CatalogService,
    private readonly posts: PostsService,
  ) {}

  async create({ id = randomUUID(), ...post }: CreatePostRequest): Promise<BlogPost> {
    const row = await this.db
      .insertInto('posts')
      .values({ ...(await this.toChange(post)), id, version: 1, createdAt: this.clock.instant() })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) {
      throw ApiError.conflict(ERROR_CODES.idTaken, 'This post has been saved before.');
    }
    return this.posts.toPost(row);
  }

  async update(id: string, { version, ...post }: UpdatePostRequest): Promise<BlogPost> {
    const row = await this.db
      .updateTable('posts')
      .set(await this.toChange(post))
      .set(column => ({ version: column('version', '+', 1) }))
      .where(row => row.and({ id, version }))
      .returningAll()
      .executeTakeFirst();
    if (row) {
      return this.posts.toPost(row);
    }
    const other = await this.db.selectFrom('posts').select('id').where('id', '=', id).execute();
    throw other.length > 0
      ? ApiError.conflict(ERROR_CODES.staleVersion, 'This post has changed since you opened it.')
      : noSuchPost();
  }

  async remove(id: string): Promise<void> {
    const result = await this.db.deleteFrom('posts').where('id', '=', id).executeTakeFirstOrThrow();
    if (!result.numDeletedRows) {
      throw noSuchPost();
    }
  }

  private async toChange({ publishedAt, ...content }: SavePostRequest): Promise<PostChange> {
    if (content.cityId && !(await this.catalogs.current()).catalog.city(content.cityId)) {
      throw ApiError.breaksRule(`There is no city "${content.cityId}".`);
    }
    if (content.coverUrl && !(await this.posts.uploadedPhoto(content.coverUrl))) {
      throw ApiError.breaksRule('The cover must be a photo that was uploaded here.');
    }
    const now = this.clock.instant();
    return {
      ...content,
      coverUrl: content.coverUrl || null,
      readingMinutes: readingMinutes(content.body),
      editedAt: now,
      // Instants are compared as text, so all are written the same way.
      publishedAt: publishedAt === 'now' ? now : publishedAt && new Date(publishedAt).toISOString(),
    };
  }
}
