import { DISTANCE_UNITS, type Units } from '@exerta/domain/units';

import type { Settings } from '@/store/settings';

type PromptInterval = NonNullable<Settings['promptInterval']>;

/** Formats as "5 min", "1 km" or "0.5 mi". */
export function formatPromptInterval({ basis, amount }: PromptInterval, units: Units): string {
  return `${amount} ${basis === 'time' ? 'min' : DISTANCE_UNITS[units].symbol}`;
}

export function formatAudioSummary(
  { isAudioEnabled, promptInterval }: Settings,
  units: Units,
): string {
  if (!isAudioEnabled) return 'Off';
  return promptInterval ? `Every ${formatPromptInterval(promptInterval, units)}` : 'Alerts only';
}
