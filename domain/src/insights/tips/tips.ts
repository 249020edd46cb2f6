import type { FollowUp, ReportSummary } from '../../schemas/insightReport';
import type { Units } from '../../units';
import { describeWeekTotals } from '../headline';
import type { WeekAnalysis } from '../weekAnalysis';
import { ATTENDANCE_RULES } from './attendanceRules';
import { INTENSITY_RULES } from './intensityRules';
import { PROGRESS_RULES } from './progressRules';
import { SENSOR_RULES } from './sensorRules';
import { SPIKE_RULES } from './spikeRules';
import type { Tip, TipInput, TipRule } from './tipRule';
import { WEEK_SUMMARY_RULE } from './weekSummaryRule';
import type { InsightDetail } from '../../schemas/insight';

/** In order of priority. A new tip is one more entry, here or in one of the groups. */
const TIP_RULES: TipRule[] = [
  ...ATTENDANCE_RULES,
  ...SPIKE_RULES,
  ...SENSOR_RULES,
  ...INTENSITY_RULES,
  ...PROGRESS_RULES,
  WEEK_SUMMARY_RULE,
];

/** Returns the first eligible rule that is not in its cooldown. `earlierTipCodes` is oldest first. */
export function selectTip(
  week: TipInput,
  earlierTipCodes: string[],
): { rule: TipRule; params: unknown } {
  const latestTipCodes = [...earlierTipCodes].reverse();
  for (const rule of TIP_RULES) {
    if (latestTipCodes.slice(0, rule.cooldownReportCount ?? 0).includes(rule.code)) continue;
    const params = rule.matchWeek(week);
    if (params !== null) return { rule, params };
  }
  throw new Error(`No tip rule matches the week of ${week.weekStart}`);
}

/** A stored tip whose rule was removed, or no longer accepts its parameters, reads as the totals. */
export function renderStoredTip(summary: ReportSummary, units: Units): Tip {
  const rule = findRule(summary.tipCode);
  const params = rule?.paramsSchema.safeParse(summary.tipParams);
  if (rule && params?.success) return rule.renderTip(params.data, summary, units);
  return { title: 'Your week', text: `You earned ${describeWeekTotals(summary)}.` };
}

/** Returns whether the condition of the prior week's caution tip has cleared, if it had one. */
export function checkFollowUp(week: WeekAnalysis): FollowUp | null {
  const rule = week.priorSummary && findRule(week.priorSummary.tipCode);
  return rule?.caution ? { tipCode: rule.code, isCleared: rule.caution.isCleared(week) } : null;
}

export function renderFollowUp({ tipCode, isCleared }: FollowUp): InsightDetail['followUp'] {
  const caution = findRule(tipCode)?.caution;
  if (!caution) return null;
  return { isCleared, text: isCleared ? caution.clearedText : caution.unclearedText };
}

function findRule(tipCode: string): TipRule | undefined {
  return TIP_RULES.find((rule) => rule.code === tipCode);
}
