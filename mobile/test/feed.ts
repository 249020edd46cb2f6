import { fakeApi } from './fakeApi';
import { pressControl } from './interactions';

export function stubFeed(posts) {
  fakeApi.onGet('/posts').reply(200, { items: posts, nextCursor: null });
  for (const post of posts) {
    fakeApi.onGet(`/posts/${post.id}`).reply(200, post);
    fakeApi.onGet(`/posts/${post.id}/comments`).reply(200, { items: [], nextCursor: null });
  }
}

export function openFeed() {
  return pressControl('tab', 'Community');
}
