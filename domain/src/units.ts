export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const DISTANCE_UNITS = {
  metric: { symbol: 'km', speedSymbol: 'km/h', name: 'kilometer', meters: 1000 },
  imperial: { symbol: 'mi', speedSymbol: 'mph', name: 'mile', meters: 1609.344 },
} as const;

export const ELEVATION_UNITS = {
  metric: { symbol: 'm', meters: 1 },
  imperial: { symbol: 'ft', meters: 0.3048 },
} as const;

export const WEIGHT_UNITS = {
  metric: { symbol: 'kg', kilograms: 1 },
  imperial: { symbol: 'lb', kilograms: 0.45359237 },
} as const;
