import { ProfileChanges } from '@cantera/domain/profiles/inputs';
import type { OpenedProfile, OwnProfile } from '@cantera/domain/profiles/replies';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Allow, EVERY_ACCOUNT, SignedIn } from '../common/http/access';
import { UsernameParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { OwnProfileService } from './own-profile.service';
import { ProfilePageService } from './profile-page.service';

@Controller()
export class ProfilePageController {
  constructor(
    private readonly ownProfile: OwnProfileService,
    private readonly pages: ProfilePageService,
  ) {}

  @Get('me')
  @Allow(...EVERY_ACCOUNT)
  me(@SignedIn() viewer: Viewer): Promise<OwnProfile> {
    return this.ownProfile.read(viewer);
  }

  @Patch('me')
  change(@SignedIn() viewer: Viewer, @Body() changes: ProfileChanges): Promise<OwnProfile> {
    return this.ownProfile.change(viewer, changes);
  }

  @Get('profiles/:username')
  @Allow(...EVERY_ACCOUNT)
  open(@SignedIn() viewer: Viewer, @UsernameParam() username: string): Promise<OpenedProfile> {
    return this.pages.open(viewer, username);
  }
}
