import { getZoneHeartRateRange, ZONE_NUMBERS, ZONES, type Zone } from '@exerta/domain/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { applyOpacity, getZoneColor, getZoneTextColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useUser } from '@/hooks/useUser';

interface TargetZoneCardProps {
  value: Zone | null;
  onChange: (zone: Zone | null) => void;
}

export function TargetZoneCard({ value, onChange }: TargetZoneCardProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Card
      title="Target zone"
      accessory={
        value && <Tag size="small" label={ZONES[value].name} color={getZoneTextColor(value)} />
      }>
      <View role="radiogroup" aria-label="Target zone" className="flex-row gap-1">
        {[null, ...ZONE_NUMBERS].map((zone) => {
          const isSelected = zone === value;
          const color = colors[zone ? getZoneColor(zone) : 'primary'];
          return (
            <Pressable
              key={zone ?? 'none'}
              role="radio"
              aria-label={zone ? `Zone ${zone}, ${ZONES[zone].name}` : 'No target'}
              aria-checked={isSelected}
              onPress={() => onChange(zone)}
              className="flex-1">
              <View
                className="min-h-12 items-center justify-center rounded-tile"
                style={{ backgroundColor: isSelected ? color : applyOpacity(color, 0.18) }}>
                <Text
                  weight="bold"
                  color={isSelected ? 'onPrimary' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {zone ?? 'Off'}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <TargetDescription zone={value} />
    </Card>
  );
}

function TargetDescription({ zone }: { zone: Zone | null }): ReactNode {
  const { restingHr, effectiveMaxHr } = useUser();
  let description = 'Pick a zone to see when you’re above or below it.';
  if (zone) {
    const { minEffort, maxEffort } = ZONES[zone];
    const { minHr, maxHr } = getZoneHeartRateRange(zone, { restingHr, maxHr: effectiveMaxHr });
    description = `Effort ${minEffort}–${maxEffort}, which for you is ${minHr}–${maxHr} bpm.`;
  }
  return (
    <Text variant="label" color="muted">
      {description}
    </Text>
  );
}
