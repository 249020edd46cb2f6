import { z } from 'zod';

import { createTextSchema, idSchema, pageQuerySchema } from './common';
import { publicUserSchema } from './publicUser';

export const MAX_SEARCH_LENGTH = 50;

export const personSchema = publicUserSchema.extend({
  isFollowed: z.boolean().describe('Whether the caller follows this person.'),
  isFollower: z.boolean().describe('Whether this person follows the caller.'),
});
export type Person = z.infer<typeof personSchema>;

export const personProfileSchema = personSchema.extend({
  followerCount: z.int(),
  followingCount: z.int(),
});
export type PersonProfile = z.infer<typeof personProfileSchema>;

export const peopleSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema('A search', MAX_SEARCH_LENGTH).default(''),
});
export type PeopleSearchQuery = z.infer<typeof peopleSearchQuerySchema>;

export const followListQuerySchema = pageQuerySchema.extend({
  direction: z.enum(['following', 'followers']).default('following'),
});
export type FollowDirection = z.infer<typeof followListQuerySchema>['direction'];

export const followSchema = z.object({ followeeId: idSchema });
export const blockSchema = z.object({ blockedId: idSchema });
