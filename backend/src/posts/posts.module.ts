import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { CommentsController } from './comments.controller';
import { CommentsService } from './comments.service';
import { ContentRemoval } from './content-removal';
import { LikesService } from './likes.service';
import { Mentions } from './mentions';
import { PostReader } from './post-reader';
import { PostVideos } from './post-videos';
import { PostsController } from './posts.controller';
import { PostsService } from './posts.service';

@Module({
  imports: [CommonModule, MediaModule, NotificationsModule, ProfilesModule],
  controllers: [PostsController, CommentsController],
  providers: [CommentsService, ContentRemoval, LikesService, Mentions, PostReader, PostsService, PostVideos],
  exports: [ContentRemoval],
})
export class PostsModule {}
