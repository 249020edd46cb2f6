import { listQualifiedBadgeCodes } from '@exerta/domain/badges';
import type { LocalDate } from '@exerta/domain/localDate';

import { getBadgeState } from './queries';
import { userBadges } from './tables';
import type { Database } from '../db/connection';

/** Awards the badges that `userId` qualifies for and lacks. `transaction` must hold `lockUser`. */
export async function awardBadges(
  transaction: Database,
  userId: string,
  earnedAt: string,
  earnedDate: LocalDate,
): Promise<void> {
  const { metrics, earnedAtByCode } = await getBadgeState(transaction, userId);
  const newCodes = listQualifiedBadgeCodes(metrics).filter((code) => !earnedAtByCode[code]);
  if (newCodes.length === 0) return;
  await transaction
    .insert(userBadges)
    .values(newCodes.map((code) => ({ userId, code, earnedAt, earnedDate })));
}
