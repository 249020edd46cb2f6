import { commentSchema, newCommentSchema } from '@exerta/domain/schemas/comment';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@exerta/domain/schemas/common';
import { newPostSchema, postListQuerySchema, postSchema } from '@exerta/domain/schemas/post';

import { createComment, deleteComment, listComments } from './comments';
import { createPost } from './createPost';
import { deletePost } from './deletion';
import { setLike } from './likes';
import { getPost, listPosts } from './postReader';
import type { ServerContext } from '../context';
import { NO_CONTENT_RESPONSE, type App } from '../http/routes';
import { saveTombstone } from '../tombstones/queries';

const NO_CONTENT_OPTIONS = { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } };

export function registerPostRoutes(app: App, context: ServerContext): void {
  const { db, clock } = context;

  app.get(
    '/posts',
    {
      schema: { querystring: postListQuerySchema, response: { 200: createPageSchema(postSchema) } },
    },
    ({ user, query }) => listPosts(context, user.id, query),
  );

  app.post(
    '/posts',
    { schema: { body: newPostSchema, response: { 200: postSchema, 201: postSchema } } },
    async ({ user, body }, reply) => {
      const { isNew } = await createPost(db, user.id, body, clock.now());
      return reply.status(isNew ? 201 : 200).send(await getPost(context, user.id, body.id));
    },
  );

  app.get(
    '/posts/:id',
    { schema: { params: idParamsSchema, response: { 200: postSchema } } },
    ({ user, params }) => getPost(context, user.id, params.id),
  );

  app.delete('/posts/:id', NO_CONTENT_OPTIONS, async ({ user, params }, reply) => {
    await saveTombstone(db, user.id, params.id);
    await deletePost(db, params.id, user.id);
    return reply.status(204).send();
  });

  app.route({
    method: ['POST', 'DELETE'],
    url: '/posts/:id/likes',
    ...NO_CONTENT_OPTIONS,
    async handler({ user, params, method }, reply) {
      await setLike(db, user.id, params.id, method === 'POST');
      return reply.status(204).send();
    },
  });

  registerCommentRoutes(app, context);
}

function registerCommentRoutes(app: App, { db, clock }: ServerContext): void {
  app.get(
    '/posts/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    ({ user, params, query }) => listComments(db, user.id, params.id, query),
  );

  app.post(
    '/posts/:id/comments',
    {
      schema: {
        params: idParamsSchema,
        body: newCommentSchema,
        response: { 200: commentSchema, 201: commentSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      const newComment = { ...body, postId: params.id };
      const { comment, isNew } = await createComment(db, user.id, newComment, clock.now());
      return reply.status(isNew ? 201 : 200).send(comment);
    },
  );

  app.delete('/comments/:id', NO_CONTENT_OPTIONS, async ({ user, params }, reply) => {
    await saveTombstone(db, user.id, params.id);
    await deleteComment(db, params.id, user.id);
    return reply.status(204).send();
  });
}
