import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@exerta/domain/clock';
import { selectPostKind } from '@exerta/domain/schemas/post';
import type { ServerContext } from '@exerta/server/context';
import { savePhoto } from '@exerta/server/media/photos';
import { createComment } from '@exerta/server/posts/comments';
import { createPost } from '@exerta/server/posts/createPost';
import { setLike } from '@exerta/server/posts/likes';
import { listWorkouts } from '@exerta/server/workouts/queries';

import type { SeedUser } from './accounts';
import { renderPicture, type SceneName } from './pictures';
import type { LoginUsers } from './seedHistories';
import type { Members } from './seedPeople';

const COMMENT_INTERVAL_MS = 14 * MINUTE_MS;

interface SeedPost {
  author: SeedUser;
  ageHours: number;
  text: string;
  isQuestion?: boolean;
  /** Attaches the author's last workout before the post. */
  hasWorkout?: boolean;
  scenes?: SceneName[];
  likers: SeedUser[];
  comments?: [author: SeedUser, text: string][];
}

export async function seedPosts(
  context: ServerContext,
  { runner, beginner }: LoginUsers,
  { coach, cyclist, hiker, lifter, stranger }: Members,
): Promise<void> {
  const posts: SeedPost[] = [
    {
      author: coach,
      ageHours: 2,
      text: 'Four by four along the river.',
      hasWorkout: true,
      likers: [runner, beginner, cyclist, hiker, lifter],
      comments: [
        [cyclist, 'That last interval looks brutal 🔥'],
        [beginner, 'How easy are the easy parts?'],
        [coach, 'Easy enough to talk. If you can’t, walk them.'],
      ],
    },
    {
      author: cyclist,
      ageHours: 5,
      text: 'How do you keep easy days easy on hills?',
      isQuestion: true,
      likers: [beginner, hiker],
      comments: [
        [coach, 'Ignore your speed and watch your effort. Once it passes 60, shift down or walk.'],
        [hiker, 'Shorter steps, and I stop for the view a lot.'],
        [runner, 'Zone alerts did it for me. I hear it before I feel it.'],
      ],
    },
    {
      author: hiker,
      ageHours: 9,
      text: 'Above the fog before breakfast. Worth the 4:30 alarm.',
      scenes: ['sunrise', 'forest', 'alpine'],
      likers: [runner, coach, cyclist, lifter],
      comments: [[lifter, 'Take me next time!']],
    },
    {
      author: beginner,
      ageHours: 15,
      text: 'Took the stairs to the sixth floor today and could still say hello at the top. Four months ago that was unthinkable.',
      likers: [runner, coach, cyclist, hiker, lifter],
      comments: [
        [coach, 'That’s what all those walks were for. Well done, Sam.'],
        [runner, 'So proud of you 👏'],
      ],
    },
    {
      author: lifter,
      ageHours: 22,
      text: 'Five rounds, no excuses.',
      hasWorkout: true,
      likers: [coach, hiker],
    },
    {
      author: runner,
      ageHours: 30,
      text: 'Legs finally feel like mine again. Jonas, is this what you had in mind?',
      hasWorkout: true,
      likers: [beginner, coach, cyclist],
      comments: [[coach, 'Exactly that. Keep tomorrow easy.']],
    },
    {
      author: cyclist,
      ageHours: 52,
      text: 'Not a breath of wind on the water.',
      hasWorkout: true,
      scenes: ['morningLake'],
      likers: [runner, hiker, lifter],
    },
    {
      author: coach,
      ageHours: 80,
      text: 'Sunday’s group run starts at the boathouse at 9. Every pace is welcome.',
      scenes: ['eveningLake', 'autumn'],
      likers: [runner, beginner, cyclist],
      comments: [[runner, 'I’ll bring coffee.']],
    },
    {
      author: stranger,
      ageHours: 3,
      text: 'Thirty minutes at tempo, and a new best.',
      hasWorkout: true,
      likers: [],
    },
  ];
  for (const post of posts) await seedPost(context, post);
}

async function seedPost(context: ServerContext, post: SeedPost): Promise<void> {
  const { db, clock } = context;
  const { author, text, isQuestion = false, scenes = [], comments = [] } = post;
  const postId = randomUUID();
  const postTime = clock.now() - post.ageHours * HOUR_MS;
  const workoutId = post.hasWorkout ? await findLastWorkoutId(context, author, postTime) : null;
  const photoUrls = await Promise.all(
    scenes.map(async (scene) => savePhoto(context, author.id, await renderPicture(scene))),
  );
  const kind = selectPostKind({ text, isQuestion, workoutId, photos: photoUrls });
  await createPost(db, author.id, { id: postId, kind, text, workoutId, photoUrls }, postTime);

  for (const liker of post.likers) await setLike(db, liker.id, postId, true);
  for (const [index, [commenter, commentText]] of comments.entries()) {
    const comment = { id: randomUUID(), postId, text: commentText };
    await createComment(db, commenter.id, comment, postTime + (index + 1) * COMMENT_INTERVAL_MS);
  }
}

async function findLastWorkoutId(
  { db }: ServerContext,
  author: SeedUser,
  time: number,
): Promise<string | null> {
  const { items } = await listWorkouts(db, author.id, { limit: 10 });
  return items.find((workout) => Date.parse(workout.endedAt) <= time)?.id ?? null;
}
