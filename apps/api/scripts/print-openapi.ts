import { buildOpenApiDocument } from '../src/http/openapi';
import { routes, socketRoutes } from '../src/routes';

process.stdout.write(`${JSON.stringify(buildOpenApiDocument(routes, socketRoutes), null, 2)}\n`);
