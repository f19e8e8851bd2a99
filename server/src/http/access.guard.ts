import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '@wardtally/domain';
import { Clock } from '../adapters/clock';
import { AuthenticationService } from '../features/auth/authentication.service';
import { ACCESS_METADATA, type Access } from './access';
import { buildRequestContext, type ContextRequest } from './request-context';

function createForbiddenError(): ApiError {
  return new ApiError(403, 'forbidden', 'Your role does not allow this.');
}

/** Global guard. A route without @Public() or @Roles() is denied to everyone. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authentication: AuthenticationService,
    private readonly clock: Clock,
  ) {}

  async canActivate(execution: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(
      ACCESS_METADATA,
      [execution.getHandler(), execution.getClass()],
    );
    if (access === undefined) {
      throw createForbiddenError();
    }
    if (access === 'public') {
      return true;
    }

    const request = execution.switchToHttp().getRequest<ContextRequest>();
    const now = this.clock.now();
    const user = await this.authentication.authenticateRequest(
      request.headers.authorization,
      now,
    );
    if (!access.includes(user.role)) {
      throw createForbiddenError();
    }
    request.requestContext = buildRequestContext(request, user, now);
    return true;
  }
}
