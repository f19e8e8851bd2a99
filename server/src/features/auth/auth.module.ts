import { Module } from '@nestjs/common';
import { PasskeysModule } from '../passkeys/passkeys.module';
import { AccessTokenService } from './access-token.service';
import { AuthController } from './auth.controller';
import { AuthenticationService } from './authentication.service';
import { DevicesController } from './devices.controller';
import { DevicesService } from './devices.service';
import { PasscodeDeliveryService } from './passcode-delivery.service';
import { PasscodeService } from './passcode.service';
import { PruningService } from './pruning.service';
import { SessionService } from './session.service';
import { SignInLimits } from './sign-in-limits';
import { SignInService } from './sign-in.service';

@Module({
  imports: [PasskeysModule],
  controllers: [AuthController, DevicesController],
  providers: [
    AccessTokenService,
    AuthenticationService,
    DevicesService,
    PasscodeDeliveryService,
    PasscodeService,
    PruningService,
    SessionService,
    SignInLimits,
    SignInService,
  ],
  exports: [AuthenticationService],
})
export class AuthModule {}
