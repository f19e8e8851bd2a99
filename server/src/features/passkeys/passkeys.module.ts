import { Module } from '@nestjs/common';
import { AppAssociationController } from './app-association.controller';
import { ChallengeService } from './challenge.service';
import { PasskeySignInService } from './passkey-sign-in.service';
import { PasskeysController } from './passkeys.controller';
import { PasskeysService } from './passkeys.service';

@Module({
  controllers: [AppAssociationController, PasskeysController],
  providers: [ChallengeService, PasskeySignInService, PasskeysService],
  exports: [PasskeySignInService],
})
export class PasskeysModule {}
