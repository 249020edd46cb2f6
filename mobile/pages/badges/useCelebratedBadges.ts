import type { Badge } from '@exerta/domain/schemas/badge';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useBadges } from '@/hooks/useBadges';
import { useSettings } from '@/hooks/useSettings';
import { navigationRef } from '@/navigation/stack';
import type { Unsubscribe } from '@/services/subscription';

const CELEBRATION_DURATION_MS = 6000;

/** Returns each newly earned badge once, for `CELEBRATION_DURATION_MS`. */
export function useCelebratedBadges(): Badge[] {
  const earnedBadges = useBadges().data?.earned;
  const { settings, updateSettings } = useSettings();
  const { seenBadgeCodes } = settings;
  const canCelebrate = useCanCelebrate();
  const [celebratedBadges, setCelebratedBadges] = useState<Badge[]>([]);

  useEffect(() => {
    if (!earnedBadges) return;
    const earnedCodes = earnedBadges.map((badge) => badge.code);
    if (seenBadgeCodes === null) {
      // The badges of the first load were earned before the user signed in on this phone.
      updateSettings({ seenBadgeCodes: earnedCodes }).catch(console.warn);
      return;
    }
    const newBadges = earnedBadges.filter((badge) => !seenBadgeCodes.includes(badge.code));
    if (newBadges.length === 0 || !canCelebrate) return;
    updateSettings({ seenBadgeCodes: earnedCodes })
      .then(() => setCelebratedBadges((shownBadges) => [...shownBadges, ...newBadges]))
      .catch(console.warn);
  }, [canCelebrate, earnedBadges, seenBadgeCodes, updateSettings]);

  useEffect(() => {
    if (celebratedBadges.length === 0) return;
    const timer = setTimeout(() => setCelebratedBadges([]), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [celebratedBadges]);

  return canCelebrate ? celebratedBadges : [];
}

/** A celebration waits while the app is in the background or shows Live workout. */
function useCanCelebrate(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isLiveWorkoutShown = useSyncExternalStore(
    subscribeToNavigation,
    () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'LiveWorkout',
  );
  return isInForeground && !isLiveWorkoutShown;
}

function subscribeToNavigation(listener: () => void): Unsubscribe {
  return navigationRef.addListener('state', listener);
}
