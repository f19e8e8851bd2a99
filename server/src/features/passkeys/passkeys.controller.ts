import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  addPasskeyRequestSchema,
  passkeyCreationOptionsSchema,
  passkeyPageSchema,
  passkeySchema,
  ROLES,
  type AddPasskeyRequest,
  type Page,
  type Passkey,
  type PasskeyCreationOptions,
} from '@wardtally/domain';
import { Roles } from '../../http/access';
import { IdParam } from '../../http/id-param';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { PasskeysService } from './passkeys.service';

@Controller('api/passkeys')
@Roles(...ROLES)
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Get()
  @Responds(200, passkeyPageSchema)
  listPasskeys(@Context() context: RequestContext): Promise<Page<Passkey>> {
    return this.passkeys.listPasskeys(context);
  }

  @Post('options')
  @Responds(200, passkeyCreationOptionsSchema)
  startRegistration(
    @Context() context: RequestContext,
  ): Promise<PasskeyCreationOptions> {
    return this.passkeys.startRegistration(context);
  }

  @Post()
  @Responds(201, passkeySchema)
  addPasskey(
    @Context() context: RequestContext,
    @Body({ schema: addPasskeyRequestSchema }) body: AddPasskeyRequest,
  ): Promise<Passkey> {
    return this.passkeys.addPasskey(context, body);
  }

  @Delete(':id')
  @Responds(200, passkeySchema)
  removePasskey(
    @Context() context: RequestContext,
    @IdParam() id: string,
  ): Promise<Passkey> {
    return this.passkeys.removePasskey(context, id);
  }
}
