import type { HeartRateProfile } from './effort';

export const ZONE_NUMBERS = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONE_NUMBERS)[number];

/** One value per zone, zone 1 first. */
export type ZoneValues = [number, number, number, number, number];

export const ZONES: Record<Zone, { name: string; minEffort: number; maxEffort: number }> = {
  1: { name: 'Easy', minEffort: 0, maxEffort: 49 },
  2: { name: 'Steady', minEffort: 50, maxEffort: 59 },
  3: { name: 'Brisk', minEffort: 60, maxEffort: 69 },
  4: { name: 'Hard', minEffort: 70, maxEffort: 84 },
  5: { name: 'Max', minEffort: 85, maxEffort: 100 },
};

export function getZone(effort: number): Zone {
  return ZONE_NUMBERS.findLast((zone) => effort >= ZONES[zone].minEffort) ?? 1;
}

/** Formats as "Zone 4 · Hard". */
export function formatZone(zone: Zone): string {
  return `Zone ${zone} · ${ZONES[zone].name}`;
}

export function buildZoneValues(getValue: (zone: Zone) => number): ZoneValues {
  return [getValue(1), getValue(2), getValue(3), getValue(4), getValue(5)];
}

export function getZoneValue(values: ZoneValues, zone: Zone): number {
  return values[zone - 1] ?? 0;
}

/** Returns the whole heart rates, between resting and maximum, whose effort falls in `zone`. */
export function getZoneHeartRateRange(
  zone: Zone,
  profile: HeartRateProfile,
): { minHr: number; maxHr: number } {
  const { minEffort, maxEffort } = ZONES[zone];
  return {
    minHr: zone === 1 ? profile.restingHr : getLowestHeartRate(minEffort, profile),
    maxHr: zone === 5 ? profile.maxHr : getLowestHeartRate(maxEffort + 1, profile) - 1,
  };
}

/** Returns the lowest whole heart rate that reaches `effort`, which rounds up from half a point. */
export function getLowestHeartRate(effort: number, { restingHr, maxHr }: HeartRateProfile): number {
  return restingHr + Math.ceil(((effort - 0.5) * (maxHr - restingHr)) / 100);
}
