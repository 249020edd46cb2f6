import { calculateEffortPoints } from './effort';
import { formatCount, formatNumber } from './format';
import { DISTANCE_UNITS, ELEVATION_UNITS, type Units } from './units';

/** A user's all-time figures, each a whole number. */
export interface BadgeMetrics {
  workoutCount: number;
  bestStreak: number;
  zone5Sec: number;
  effortSec: number;
  distanceM: number;
  elevGainM: number;
  completedChallengeCount: number;
}

/** In display order. */
export const BADGE_CODES = [
  'first_workout',
  'workouts_10',
  'workouts_100',
  'streak_3',
  'streak_7',
  'streak_30',
  'first_challenge',
  'challenges_5',
  'zone5_60',
  'points_1000',
  'marathon_distance',
  'everest_climb',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

/** A badge is earned once `metric` reaches `target`. */
interface BadgeDefinition {
  name: string;
  metric: keyof BadgeMetrics;
  target: number;
}

export const BADGES: Record<BadgeCode, BadgeDefinition> = {
  first_workout: { name: 'First workout', metric: 'workoutCount', target: 1 },
  workouts_10: { name: 'Regular', metric: 'workoutCount', target: 10 },
  workouts_100: { name: 'Century', metric: 'workoutCount', target: 100 },
  streak_3: { name: '3-day streak', metric: 'bestStreak', target: 3 },
  streak_7: { name: '7-day streak', metric: 'bestStreak', target: 7 },
  streak_30: { name: '30-day streak', metric: 'bestStreak', target: 30 },
  first_challenge: { name: 'First challenge', metric: 'completedChallengeCount', target: 1 },
  challenges_5: { name: 'Champion', metric: 'completedChallengeCount', target: 5 },
  zone5_60: { name: 'Max hour', metric: 'zone5Sec', target: 3600 },
  points_1000: { name: 'Powerhouse', metric: 'effortSec', target: 6_000_000 },
  marathon_distance: { name: 'Marathon', metric: 'distanceM', target: 42_195 },
  everest_climb: { name: 'Everest', metric: 'elevGainM', target: 8849 },
};

interface MetricDisplay {
  /** Converts a value to the unit that users see. */
  convertValue: (value: number) => number;
  /** Formats a converted value with its unit. */
  formatAmount: (amount: number) => string;
  formatRule: (amountText: string) => string;
}

export function listQualifiedBadgeCodes(metrics: BadgeMetrics): BadgeCode[] {
  return BADGE_CODES.filter((code) => calculateBadgeProgress(code, metrics) === 1);
}

/** Returns 0 to 1. */
export function calculateBadgeProgress(code: BadgeCode, metrics: BadgeMetrics): number {
  const { metric, target } = BADGES[code];
  return Math.min(metrics[metric] / target, 1);
}

/** Formats as "Work out 7 days in a row". */
export function formatBadgeRule(code: BadgeCode, units: Units): string {
  const { metric, target } = BADGES[code];
  const { convertValue, formatAmount, formatRule } = getMetricDisplay(metric, units);
  return formatRule(formatAmount(convertValue(target)));
}

/** Formats as "3 of 10 workouts". Rounds down, so that a locked badge never reads as reached. */
export function formatBadgeProgress(code: BadgeCode, metrics: BadgeMetrics, units: Units): string {
  const { metric, target } = BADGES[code];
  const { convertValue, formatAmount } = getMetricDisplay(metric, units);
  const amount = Math.floor(convertValue(metrics[metric]));
  const text = `${formatNumber(amount)} of ${formatAmount(convertValue(target))}`;
  return metric === 'bestStreak' ? `Best: ${text}` : text;
}

function getMetricDisplay(metric: keyof BadgeMetrics, units: Units): MetricDisplay {
  switch (metric) {
    case 'workoutCount':
      return createCountDisplay('workout', (workouts) => `Save ${workouts}`);
    case 'bestStreak':
      return createCountDisplay('day', (days) => `Work out ${days} in a row`);
    case 'completedChallengeCount':
      return createCountDisplay('challenge', (challenges) => `Complete ${challenges}`);
    case 'zone5Sec':
      return {
        convertValue: (zone5Sec) => zone5Sec / 60,
        formatAmount: (minutes) => `${formatNumber(minutes)} min`,
        formatRule: (duration) => `Total ${duration} in zone 5`,
      };
    case 'effortSec':
      return {
        convertValue: calculateEffortPoints,
        formatAmount: (points) => formatCount(points, 'point'),
        formatRule: (points) => `Earn ${points} in total`,
      };
    case 'distanceM':
      return {
        convertValue: (distanceM) => distanceM / DISTANCE_UNITS[units].meters,
        formatAmount: (distance) => `${formatNumber(distance, 1)} ${DISTANCE_UNITS[units].symbol}`,
        formatRule: (distance) => `Cover ${distance} in total`,
      };
    case 'elevGainM':
      return {
        convertValue: (elevGainM) => elevGainM / ELEVATION_UNITS[units].meters,
        formatAmount: (elevation) => `${formatNumber(elevation)} ${ELEVATION_UNITS[units].symbol}`,
        formatRule: (elevation) => `Climb ${elevation} in total`,
      };
  }
}

function createCountDisplay(noun: string, formatRule: MetricDisplay['formatRule']): MetricDisplay {
  return {
    convertValue: (count) => count,
    formatAmount: (count) => formatCount(count, noun),
    formatRule,
  };
}
