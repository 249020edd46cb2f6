import type { Badge } from './schemas/badge';

export interface BadgeGroups {
  /** Newest first. */
  earned: Badge[];
  /** Closest to being earned first. */
  locked: Badge[];
  totalCount: number;
}

export function groupBadges(badges: Badge[]): BadgeGroups {
  return {
    earned: badges
      .flatMap(({ earnedAt, ...badge }) => (earnedAt ? { ...badge, earnedAt } : []))
      .sort((first, second) => Date.parse(second.earnedAt) - Date.parse(first.earnedAt)),
    locked: badges
      .flatMap(({ progress, ...badge }) => (progress ? { ...badge, progress } : []))
      .sort((first, second) => second.progress.fraction - first.progress.fraction),
    totalCount: badges.length,
  };
}
