import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from './fakeApi';
import { advanceTimers } from './renderApp';

export function stubFeed(posts) {
  fakeApi.onGet('/posts').reply(200, { items: posts, nextCursor: null });
  for (const post of posts) {
    fakeApi.onGet(`/posts/${post.id}`).reply(200, post);
    fakeApi.onGet(`/posts/${post.id}/comments`).reply(200, { items: [], nextCursor: null });
  }
}

export async function openFeed() {
  fireEvent.press(screen.getByRole('tab', { name: 'Community' }));
  await advanceTimers();
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}
