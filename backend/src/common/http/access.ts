import { SIGN_UP_ACCOUNT_TYPES, type AccountType } from '@cantera/domain/catalog/enums';
import type { Language } from '@cantera/domain/common/wording';
import {
  createParamDecorator,
  SetMetadata,
  type CustomDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import type { Request } from 'express';
import type { Viewer } from '../viewer';

export const ACCESS = 'access';
export type Access = 'public' | readonly AccountType[];

/** Who may call a route that says nothing: everyone signed in but moderators. */
export const MEMBERS: readonly AccountType[] = SIGN_UP_ACCOUNT_TYPES;
export const EVERY_ACCOUNT: readonly AccountType[] = [...MEMBERS, 'moderator'];

export const Public = (): CustomDecorator => SetMetadata(ACCESS, 'public');
export const Allow = (...accountTypes: AccountType[]): CustomDecorator => SetMetadata(ACCESS, accountTypes);

export type ViewerRequest = Request & { viewer?: Viewer };

const requestOf = (context: ExecutionContext): ViewerRequest => context.switchToHttp().getRequest();

export const SignedIn = createParamDecorator((_data, context) => requestOf(context).viewer);

export const languageOf = (request: Request): Language =>
  request.acceptsLanguages('en', 'es') === 'es' ? 'es' : 'en';

export const ReplyLanguage = createParamDecorator((_data, context) => languageOf(requestOf(context)));
