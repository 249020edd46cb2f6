import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase, dropDatabase } from '@exerta/server/test/databases';
import { fastifyStatic } from '@fastify/static';
import { fastify } from 'fastify';

import { API_PATH, WEB_BUILD_DIRECTORY } from './webBuild';
import { createDevServer, type DevServer } from '../server/devServer';

export interface PreviewServer extends DevServer {
  url: string;
  /** The latest code that the SMTP inbox received for each address. */
  signInCodes: Map<string, string>;
}

/** Serves the web build and the API on one free loopback port, with a temporary database. */
export async function startPreviewServer(startTime: number): Promise<PreviewServer> {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const signInCodes = new Map<string, string>();
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'exerta-media-'));
  const devServer = await createDevServer({
    databaseUrl,
    mediaDirectory,
    startTime,
    publicUrl: url + API_PATH,
    onSignInCode: (email, code) => signInCodes.set(email, code),
  });
  const fileServer = fastify().register(fastifyStatic, { root: WEB_BUILD_DIRECTORY });
  await fileServer.ready();

  httpServer.on('request', (request, response) => {
    if (!request.url?.startsWith(`${API_PATH}/`)) return fileServer.routing(request, response);
    request.url = request.url.slice(API_PATH.length);
    devServer.app.routing(request, response);
  });

  return {
    ...devServer,
    url,
    signInCodes,
    async close() {
      httpServer.close().closeAllConnections();
      await devServer.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
