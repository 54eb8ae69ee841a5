import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog';
import { BundledPostsService } from './bundled-posts.service';
import { EditorPostsController } from './editor-posts.controller';
import { PostEditingService } from './post-editing.service';
import { PostsController } from './posts.controller';
import { PostsService } from './posts.service';

@Module({
  imports: [CatalogModule],
  controllers: [PostsController, EditorPostsController],
  providers: [PostsService, PostEditingService, BundledPostsService],
})
export class BlogModule {}
