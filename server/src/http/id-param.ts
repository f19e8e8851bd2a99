import { Param } from '@nestjs/common';
import { idSchema } from '@wardtally/domain';

/** Injects a path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
