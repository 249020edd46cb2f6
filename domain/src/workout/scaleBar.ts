import { formatNumber } from '../format';
import { DISTANCE_UNITS, ELEVATION_UNITS, type Units } from '../units';

/** Returns the longest round length (1, 2 or 5 times a power of ten) within `maxLengthM`. */
export function selectScaleBar(
  maxLengthM: number,
  units: Units,
): { lengthM: number; label: string } {
  const isLong = maxLengthM >= DISTANCE_UNITS[units].meters;
  const { meters, symbol } = isLong ? DISTANCE_UNITS[units] : ELEVATION_UNITS[units];
  const maxLength = maxLengthM / meters;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLength));
  const length = powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxLength) ?? 1);
  return { lengthM: length * meters, label: `${formatNumber(length)} ${symbol}` };
}
