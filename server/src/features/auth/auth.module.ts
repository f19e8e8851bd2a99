import { Module } from '@nestjs/common';
import { AccessTokenService } from './access-token.service';
import { AuthController } from './auth.controller';
import { AuthenticationService } from './authentication.service';
import { PasscodeService } from './passcode.service';
import { SessionService } from './session.service';
import { SignInLimits } from './sign-in-limits';
import { SignInService } from './sign-in.service';

@Module({
  controllers: [AuthController],
  providers: [
    AccessTokenService,
    AuthenticationService,
    PasscodeService,
    SessionService,
    SignInLimits,
    SignInService,
  ],
  exports: [AuthenticationService],
})
export class AuthModule {}
