import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Database } from '../common/database/database';
import { ACCESS, MEMBERS, type Access, type ViewerRequest } from '../common/http/access';
import { notAllowed } from '../common/problem';
import { AccessTokens } from './access-tokens';

export const bearerTokenOf = (request: ViewerRequest): string =>
  request.headers.authorization?.replace(/^Bearer /i, '') ?? '';

/** Guards every route: one is open to visitors or moderators only if it says so. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly db: Database,
    private readonly reflector: Reflector,
    private readonly accessTokens: AccessTokens,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access =
      this.reflector.getAllAndOverride<Access | undefined>(ACCESS, [
        context.getHandler(),
        context.getClass(),
      ]) ?? MEMBERS;
    if (access === 'public') return true;
    const request = context.switchToHttp().getRequest<ViewerRequest>();
    request.viewer = await this.accessTokens.viewerOf(bearerTokenOf(request));
    if (!access.includes(request.viewer.accountType)) throw notAllowed();
    this.db.actFor(request.viewer.id);
    return true;
  }
}
