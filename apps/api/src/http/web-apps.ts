import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { PAGE_HEADERS, PATIENT_APP_HEADERS, PDF_VIEWER_HEADERS } from './security-headers';

/** Expo and Vite put a content hash in the name of every file in these directories. */
const HASHED_ASSET_PATH = /^\/(assets|_expo\/static)\//;
const PDF_VIEWER_PATH = /\/pdf-viewer\.generated\.\w+\.html/;
const IMMUTABLE = 'public, max-age=31536000, immutable';

export interface WebAppDirectories {
  patientApp: string;
  console: string;
}

interface WebApp {
  prefix: string;
  root: string;
  pageHeaders: Record<string, string>;
}

async function serveWebApp(scope: FastifyInstance, { prefix, root, pageHeaders }: WebApp) {
  await scope.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    acceptRanges: false,
    // Runs only for a file that exists, so a 404 is never cached.
    setHeaders(reply, filePath) {
      const path = filePath.slice(root.length);
      reply.headers(PDF_VIEWER_PATH.test(path) ? PDF_VIEWER_HEADERS : pageHeaders);
      reply.header('cache-control', HASHED_ASSET_PATH.test(path) ? IMMUTABLE : 'no-cache');
    },
  });
  scope.get('', { exposeHeadRoute: true }, (_request, reply) => reply.redirect(`${prefix}/`));
  scope.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    handler({ params: { '*': path } }, reply) {
      const isDeepLink = extname(path) === '' && !HASHED_ASSET_PATH.test(`/${path}`);
      return reply.sendFile(isDeepLink ? 'index.html' : path);
    },
  });
}

/** Serves the built patient app and console. Each directory is an absolute, normalized path. */
export function registerWebApps(server: FastifyInstance, directories: WebAppDirectories): void {
  server.get('/', { exposeHeadRoute: true }, (_request, reply) => reply.redirect('/app/'));
  server.register(serveWebApp, {
    prefix: '/app',
    root: directories.patientApp,
    pageHeaders: PATIENT_APP_HEADERS,
  });
  server.register(serveWebApp, {
    prefix: '/console',
    root: directories.console,
    pageHeaders: PAGE_HEADERS,
  });
}
