import { mkdir } from 'node:fs/promises';

import { MEGABYTE } from '@exerta/domain/byteSize';
import { MAX_PHOTO_SIZE_MB, uploadedPhotoSchema } from '@exerta/domain/schemas/photo';
import multipart from '@fastify/multipart';
import { fastifyStatic } from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { isPhotoFileName, savePhoto } from './photos';
import type { ServerContext } from '../context';
import { ApiError, createNotFoundError, createValidationError } from '../http/errors';
import type { App } from '../http/routes';

export async function registerMediaRoutes(app: App, context: ServerContext): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_SIZE_MB * MEGABYTE, files: 1, fields: 0 },
  });
  await mkdir(context.mediaStore.directory, { recursive: true });
  await app.register(fastifyStatic, {
    root: context.mediaStore.directory,
    serve: false,
    // `private` keeps a deleted photo from living on in a proxy's cache.
    cacheControl: false,
    setHeaders: (response) =>
      response.setHeader('Cache-Control', 'private, max-age=31536000, immutable'),
  });

  app.post(
    '/media',
    { schema: { consumes: ['multipart/form-data'], response: { 201: uploadedPhotoSchema } } },
    async (request, reply) => {
      const url = await savePhoto(context, request.user.id, await readPhotoField(request));
      return reply.status(201).send({ url });
    },
  );

  // The unguessable name grants access. One page of the feed can request 80 photos.
  app.get(
    '/media/:fileName',
    {
      config: { access: 'public', rateLimit: false },
      schema: { params: z.object({ fileName: z.string() }) },
    },
    ({ params }, reply) => {
      if (!isPhotoFileName(params.fileName)) throw createNotFoundError('photo');
      return reply.sendFile(params.fileName);
    },
  );
}

async function readPhotoField(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'photo') return await part.toBuffer();
  } catch (error) {
    // Every other error means that the body is not a well-formed form with one file.
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError(413, 'too_large', `A photo can be at most ${MAX_PHOTO_SIZE_MB} MB.`);
    }
  }
  throw createValidationError('photo', 'Choose one photo to upload.');
}
