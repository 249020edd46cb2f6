import { formatNumber } from './format';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Formats as "2nd", "11th" or "1,021st". */
export function formatRank(rank: number): string {
  const tensDigit = Math.floor(rank / 10) % 10;
  const suffix = tensDigit === 1 ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th');
  return formatNumber(rank) + suffix;
}

/** Returns the fraction of `participantCount` at or below `rank`, which is 1 for the leader. */
export function calculateRankFraction(rank: number, participantCount: number): number {
  return (participantCount - rank + 1) / participantCount;
}
