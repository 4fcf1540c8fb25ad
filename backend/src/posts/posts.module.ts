import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { ContentRemoval } from './content-removal';

@Module({ imports: [MediaModule], providers: [ContentRemoval], exports: [ContentRemoval] })
export class PostsModule {}
