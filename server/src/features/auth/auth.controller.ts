import { Body, Controller, Get, Ip, Post } from '@nestjs/common';
import {
  authResponseSchema,
  okSchema,
  passcodeRequestSchema,
  passkeyRequestOptionsSchema,
  refreshRequestSchema,
  ROLES,
  signInMethodsSchema,
  signInRequestSchema,
  type AuthResponse,
  type Ok,
  type PasscodeRequest,
  type PasskeyRequestOptions,
  type RefreshRequest,
  type SignInMethods,
  type SignInRequest,
} from '@wardtally/domain';
import { Public, Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { PasskeySignInService } from '../passkeys/passkey-sign-in.service';
import { PasscodeDeliveryService } from './passcode-delivery.service';
import { SessionService } from './session.service';
import { SignInService } from './sign-in.service';

@Controller('api/auth')
export class AuthController {
  constructor(
    private readonly signInService: SignInService,
    private readonly sessions: SessionService,
    private readonly delivery: PasscodeDeliveryService,
    private readonly passkeys: PasskeySignInService,
  ) {}

  @Get('methods')
  @Public()
  @Responds(200, signInMethodsSchema)
  getSignInMethods(): SignInMethods {
    return { passcodeChannels: this.delivery.listChannels() };
  }

  @Post('passcodes')
  @Public()
  @Responds(200, okSchema)
  async requestPasscode(
    @Body({ schema: passcodeRequestSchema }) body: PasscodeRequest,
    @Ip() clientAddress: string,
  ): Promise<Ok> {
    await this.signInService.requestPasscode(body, clientAddress);
    return { ok: true };
  }

  @Post('passkey-options')
  @Public()
  @Responds(200, passkeyRequestOptionsSchema)
  startPasskeySignIn(): Promise<PasskeyRequestOptions> {
    return this.passkeys.startSignIn();
  }

  @Post('sign-in')
  @Public()
  @Responds(200, authResponseSchema)
  signIn(
    @Body({ schema: signInRequestSchema }) body: SignInRequest,
    @Ip() clientAddress: string,
  ): Promise<AuthResponse> {
    return this.signInService.signIn(body, clientAddress);
  }

  @Post('refresh')
  @Public()
  @Responds(200, authResponseSchema)
  refreshSession(
    @Body({ schema: refreshRequestSchema }) body: RefreshRequest,
  ): Promise<AuthResponse> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('sign-out')
  @Roles(...ROLES)
  @Responds(200, okSchema)
  async signOut(@Context() context: RequestContext): Promise<Ok> {
    await this.sessions.endSession(context.user.sessionId);
    return { ok: true };
  }
}
