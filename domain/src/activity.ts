export const ACTIVITY_TYPES = [
  'run',
  'walk',
  'cycle',
  'hike',
  'strength',
  'hiit',
  'other',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

interface Activity {
  /** Stands alone, as in a filter. */
  label: string;
  /** Follows another word, as in "Morning ride". */
  noun: string;
  /** Whether steps measure the distance indoors. */
  isOnFoot: boolean;
}

export const ACTIVITIES: Record<ActivityType, Activity> = {
  run: { label: 'Run', noun: 'run', isOnFoot: true },
  walk: { label: 'Walk', noun: 'walk', isOnFoot: true },
  cycle: { label: 'Cycle', noun: 'ride', isOnFoot: false },
  hike: { label: 'Hike', noun: 'hike', isOnFoot: true },
  strength: { label: 'Strength', noun: 'strength workout', isOnFoot: false },
  hiit: { label: 'HIIT', noun: 'HIIT workout', isOnFoot: false },
  other: { label: 'Other', noun: 'workout', isOnFoot: false },
};

export const ACTIVITY_OPTIONS = ACTIVITY_TYPES.map((type) => ({
  value: type,
  label: ACTIVITIES[type].label,
}));

export function getDayPeriod(localHour: number): 'Morning' | 'Afternoon' | 'Evening' | 'Night' {
  if (localHour < 4 || localHour >= 22) return 'Night';
  if (localHour < 12) return 'Morning';
  return localHour < 17 ? 'Afternoon' : 'Evening';
}

export function getDefaultTitle(type: ActivityType, localHour: number): string {
  return `${getDayPeriod(localHour)} ${ACTIVITIES[type].noun}`;
}
