import { TEST_USER_ID } from '@exerta/domain/test/builders';

export const OWN_AUTHOR = { id: TEST_USER_ID, displayName: 'Maya Chen', isCoach: false };
export const COACH = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Jonas Okafor',
  isCoach: true,
};

export function buildPost({ author = COACH, ...fields } = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    userId: author.id,
    author,
    kind: 'status',
    text: 'Rest day',
    photoUrls: [],
    firstPhotoAspectRatio: null,
    workoutId: null,
    workout: null,
    routeShape: null,
    createdAt: '2027-01-06T08:00:00.000Z',
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    ...fields,
  };
}

export function buildComment(fields = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    postId: buildPost().id,
    userId: OWN_AUTHOR.id,
    author: OWN_AUTHOR,
    text: 'Well earned',
    createdAt: '2027-01-06T09:00:00.000Z',
    ...fields,
  };
}
