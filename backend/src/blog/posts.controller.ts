import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { BlogPost, Page, PostSummary, User } from '@trip-planner/rules';
import { CurrentUser, GuestsToo, Public } from '../common/access';
import { CursorQueryDto } from '../common/paging';
import { IdParam } from '../common/validation';
import { BlogPostDto, PostPageDto } from './dto/blog.dto';
import { PostsService } from './posts.service';

@Controller('posts')
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Public()
  @Get()
  @ApiOkResponse({ type: PostPageDto })
  list(@Query() { cursor }: CursorQueryDto): Promise<Page<PostSummary>> {
    return this.posts.list('published', cursor);
  }

  @GuestsToo()
  @Get(':id')
  @ApiOkResponse({ type: BlogPostDto })
  read(@CurrentUser() user: User | undefined, @IdParam() id: string): Promise<BlogPost> {
    return this.posts.read(user, id);
  }
}
