import type { z } from 'zod';

import type { FollowUp, ReportSummary } from '../../schemas/insightReport';
import type { Units } from '../../units';
import type { WeekAnalysis } from '../weekAnalysis';

export interface TipInput extends WeekAnalysis {
  /** Null unless the prior week had a caution tip. */
  followUp: FollowUp | null;
}

/**
 * `text` has one of the user's own numbers, a comparison and one action. It never raises volume
 * and intensity together, diagnoses, predicts injury or mentions weight. A report can be read on
 * any later day, so a tip never says "last week", "this week" or "next week".
 */
export interface Tip {
  title: string;
  text: string;
}

/** A caution tip keeps the target from rising, and the next report follows up on it. */
interface Caution {
  /** Receives the week after the tip. */
  isCleared(week: WeekAnalysis): boolean;
  clearedText: string;
  unclearedText: string;
  capsTargetAtWeekPoints?: boolean;
}

export interface TipRule<Params = unknown> {
  code: string;
  /** The number of following reports that skip the rule. */
  cooldownReportCount?: number;
  caution?: Caution;
  /** Parses the stored parameters of every earlier release, so a new one needs a default. */
  paramsSchema: z.ZodType<Params>;
  /** Returns the parameters to store, or null when the rule is not eligible. */
  matchWeek(week: TipInput): Params | null;
  renderTip(params: Params, summary: ReportSummary, units: Units): Tip;
}

/** Infers the type of a rule's parameters from its `paramsSchema`. */
export function defineTipRule<Params>(rule: TipRule<Params>): TipRule {
  return rule;
}
