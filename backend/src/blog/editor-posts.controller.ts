import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { BlogPost, Page, PostSummary } from '@trip-planner/rules';
import { EditorsOnly } from '../common/access';
import { CursorQueryDto } from '../common/paging';
import { IdParam } from '../common/validation';
import { BlogPostDto, CreatePostDto, PostPageDto, UpdatePostDto } from './dto/blog.dto';
import { PostEditingService } from './post-editing.service';
import { PostsService } from './posts.service';

@EditorsOnly()
@Controller('editor/posts')
export class EditorPostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly editing: PostEditingService,
  ) {}

  @Get()
  @ApiOkResponse({ type: PostPageDto })
  list(@Query() { cursor }: CursorQueryDto): Promise<Page<PostSummary>> {
    return this.posts.list('all', cursor);
  }

  @Post()
  @ApiCreatedResponse({ type: BlogPostDto })
  create(@Body() post: CreatePostDto): Promise<BlogPost> {
    return this.editing.create(post);
  }

  @Put(':id')
  @ApiOkResponse({ type: BlogPostDto })
  update(@IdParam() id: string, @Body() post: UpdatePostDto): Promise<BlogPost> {
    return this.editing.update(id, post);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.editing.remove(id);
  }
}
