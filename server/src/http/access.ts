import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Role } from '@wardtally/domain';

export const ACCESS_METADATA = Symbol('ACCESS_METADATA');

export type Access = 'public' | readonly Role[];

type AccessDecorator = ClassDecorator & MethodDecorator;

/** Allows a route or controller without sign-in. */
export function Public(): AccessDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_METADATA, 'public'),
    ApiExtension('x-access', 'public'),
  );
}

/** Allows a route or controller for signed-in users with one of `roles`. */
export function Roles(...roles: Role[]): AccessDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_METADATA, roles),
    ApiExtension('x-access', roles),
    ApiBearerAuth(),
  );
}
