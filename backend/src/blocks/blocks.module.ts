import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { MediaModule } from '../media/media.module';
import { BlocksController } from './blocks.controller';
import { BlocksService } from './blocks.service';
import { FrozenLooks } from './frozen-looks';

@Module({
  imports: [CommonModule, MediaModule],
  controllers: [BlocksController],
  providers: [BlocksService, FrozenLooks],
})
export class BlocksModule {}
