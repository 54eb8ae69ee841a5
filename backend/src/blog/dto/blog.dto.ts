import {
  blogPostSchema,
  createPostSchema,
  pageSchema,
  postSummarySchema,
  updatePostSchema,
} from '@trip-planner/rules';
import { createZodDto } from 'nestjs-zod';

export class BlogPostDto extends createZodDto(blogPostSchema) {}
export class PostPageDto extends createZodDto(pageSchema(postSummarySchema)) {}
export class CreatePostDto extends createZodDto(createPostSchema) {}
export class UpdatePostDto extends createZodDto(updatePostSchema) {}
