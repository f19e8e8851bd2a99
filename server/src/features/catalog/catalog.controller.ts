import { Controller, Get } from '@nestjs/common';
import { catalogSchema, ROLES, type Catalog } from '@wardtally/domain';
import { Roles } from '../../http/access';
import { Context, type RequestContext } from '../../http/request-context';
import { Responds } from '../../http/responds';
import { CatalogService } from './catalog.service';

@Controller('api/catalog')
export class CatalogController {
  constructor(private readonly catalog: CatalogService) {}

  @Get()
  @Roles(...ROLES)
  @Responds(200, catalogSchema)
  getCatalog(@Context() context: RequestContext): Promise<Catalog> {
    return this.catalog.getCatalog(context.user.programId);
  }
}
