import { fakeApi } from './fakeApi';

/** Serves `insights`, which are oldest first, and records their read state in them. */
export function stubInsights(insights) {
  fakeApi.onGet('/insights').reply(() => [200, { items: insights.toReversed(), nextCursor: null }]);
  for (const insight of insights) {
    fakeApi.onGet(`/insights/${insight.weekStart}`).reply(() => [200, insight]);
    fakeApi.onPut(`/insights/${insight.weekStart}/read`).reply(() => {
      insight.isRead = true;
      return [204];
    });
  }
  return insights;
}
