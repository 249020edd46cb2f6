import type { ActivityType } from '@exerta/domain/activity';

/** Names in MaterialCommunityIcons. */
export const ACTIVITY_ICONS = {
  run: 'run',
  walk: 'walk',
  cycle: 'bike',
  hike: 'hiking',
  strength: 'dumbbell',
  hiit: 'lightning-bolt',
  other: 'heart-pulse',
} as const satisfies Record<ActivityType, string>;
