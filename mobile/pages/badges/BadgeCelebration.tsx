import type { Badge } from '@exerta/domain/schemas/badge';
import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BadgeMedal } from '@/components/BadgeMedal';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, RADII, SCREEN_PADDING } from '@/constants/theme';

import { useCelebratedBadges } from './useCelebratedBadges';

/** Clears the tab bar with the minimized workout above it, and a footer of two buttons. */
const BOTTOM_CLEARANCE = 160;
const MAX_MEDAL_COUNT = 3;
const MEDAL_DELAY_MS = 150;

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'none',
  },
  card: { ...FLOATING_SHADOW, borderRadius: RADII.hero },
});

/** Floats over any screen, lets touches through and dismisses itself. */
export function BadgeCelebration(): ReactNode {
  const badges = useCelebratedBadges();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;
  return (
    <View style={[styles.overlay, { bottom }]}>
      {badges.length > 0 && <CelebrationCard badges={badges} />}
    </View>
  );
}

function CelebrationCard({ badges }: { badges: Badge[] }): ReactNode {
  const heading = badges.length === 1 ? 'New badge' : `${badges.length} new badges`;
  const names = badges.map((badge) => badge.name);
  const announcement = `${heading}: ${names.join(', ')}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, [announcement]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-label={announcement}
      entering={FadeInDown}
      exiting={FadeOut}
      style={styles.card}>
      <HeroCard>
        <View className="flex-row items-center gap-3">
          <View className="flex-row">
            {badges.slice(0, MAX_MEDAL_COUNT).map(({ code }, index) => (
              <Animated.View
                key={code}
                entering={ZoomIn.delay((index + 1) * MEDAL_DELAY_MS)}
                style={{ marginLeft: index === 0 ? 0 : -24 }}>
                <BadgeMedal code={code} size={64} />
              </Animated.View>
            ))}
          </View>
          <View className="flex-1">
            <Text variant="section" color="white">
              {heading}
            </Text>
            <Text weight="medium" color="white">
              {names.join('\n')}
            </Text>
          </View>
        </View>
      </HeroCard>
    </Animated.View>
  );
}
