import { ACTIVITIES, type ActivityType } from '@exerta/domain/activity';
import type { WorkoutOptions } from '@exerta/domain/recording/setup';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import { useToast } from '@/components/ui/Toast';
import { useStartWorkout } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

const INDOOR_BY_DEFAULT: ActivityType[] = ['strength', 'hiit'];

interface ActivityChoice {
  type: ActivityType;
  indoor: boolean;
  setType: (type: ActivityType) => void;
  setIndoor: (indoor: boolean) => void;
}

/** Starts as the last workout did. `indoor` follows `type` until the user sets it. */
export function useActivityChoice(): ActivityChoice {
  const { lastActivity } = useSettings().settings;
  const [type, setType] = useState(lastActivity.type);
  const [selectedIndoor, setIndoor] = useState<boolean | null>(null);
  const defaultIndoor =
    type === lastActivity.type ? lastActivity.indoor : INDOOR_BY_DEFAULT.includes(type);
  return { type, indoor: selectedIndoor ?? defaultIndoor, setType, setIndoor };
}

type WorkoutChoice = Omit<WorkoutOptions, 'usesLocation'>;

/** Asks for the permissions that the workout needs, and starts it whatever the answers. */
export function useStartWithPermissions(): UseMutationResult<void, unknown, WorkoutChoice> {
  const { location, pedometer, barometer } = useServices().recording;
  const { updateSettings } = useSettings();
  const { showError } = useToast();
  const startWorkout = useStartWorkout();

  return useMutation({
    async mutationFn(choice) {
      const { type, indoor } = choice;
      const usesLocation = !indoor && (await location.requestAccess()) === 'granted';
      const usesMotion = ACTIVITIES[type].isOnFoot || (!indoor && barometer.needsMotionAccess);
      if (usesMotion) await pedometer.requestAccess();
      await startWorkout({ ...choice, usesLocation });
      void impactAsync(ImpactFeedbackStyle.Heavy);
      await updateSettings({ lastActivity: { type, indoor } });
    },
    onError: showError,
  });
}
