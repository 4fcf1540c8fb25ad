import type { QueryRunner } from 'typeorm';
import { ACCOUNT, createTable, ForwardMigration } from './tables';

const POST: [string, string] = ['posts', 'id'];

export class Posts1800000000009 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'posts', {
      columns: {
        id: 'uuid',
        authorId: 'uuid',
        text: 'text',
        mentions: 'text',
        videoKey: 'uuid?',
        createdAt: 'bigint',
        editedAt: 'bigint?',
      },
      primaryKey: ['id'],
      references: { authorId: ACCOUNT },
      indexes: {
        posts_author: { on: ['authorId', 'id'] },
        posts_highlights: { on: ['authorId', 'id', 'videoKey'], where: '"videoKey" IS NOT NULL' },
      },
    });
    await createTable(runner, 'comments', {
      columns: {
        id: 'uuid',
        postId: 'uuid',
        authorId: 'uuid',
        text: 'text',
        mentions: 'text',
        createdAt: 'bigint',
      },
      primaryKey: ['id'],
      references: { postId: POST, authorId: ACCOUNT },
      indexes: { comments_post: { on: ['postId', 'id', 'authorId'] }, comments_author: { on: ['authorId'] } },
    });
    await createTable(runner, 'likes', {
      columns: { postId: 'uuid', userId: 'uuid' },
      primaryKey: ['postId', 'userId'],
      references: { postId: POST, userId: ACCOUNT },
      indexes: { likes_user: { on: ['userId'] } },
    });
  }
}
