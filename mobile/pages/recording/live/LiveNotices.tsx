import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { expectsHeartRate, type LiveWorkout, type RecorderFailure } from '@/recording/liveWorkout';

const FAILURE_NOTICES: Record<RecorderFailure, { title: string; message: string }> = {
  checkpoint: {
    title: 'Progress can’t be stored',
    message: 'Still recording. Free up some space on your phone before you finish.',
  },
  background: {
    title: 'Keep Exerta open',
    message: 'Your phone didn’t allow recording with the screen locked.',
  },
  location: {
    title: 'GPS couldn’t start',
    message: 'Recording without a map or distance. Check location access for next time.',
  },
};

export function LiveNotices({ workout }: { workout: LiveWorkout }): ReactNode {
  return (
    <>
      {workout.failures.map((failure) => (
        <Banner key={failure} icon="alert-circle" color="error" {...FAILURE_NOTICES[failure]} />
      ))}
      <StatusNotice workout={workout} />
    </>
  );
}

function StatusNotice({ workout }: { workout: LiveWorkout }): ReactNode {
  const { figures } = workout;
  if (figures.isAtLimit) {
    return (
      <Banner
        icon="time"
        title="Paused at 24 hours"
        message="That’s the longest a workout can be. Finish to save it."
      />
    );
  }
  if (figures.monitorStatus === 'lost') {
    const recordedFigures = figures.distanceM === null ? 'time' : 'time and distance';
    return (
      <Banner
        icon="warning"
        title="Sensor lost"
        message={
          figures.isPaused
            ? 'Reconnecting. Check that your monitor is on.'
            : `Reconnecting. Still recording ${recordedFigures}.`
        }
      />
    );
  }
  if (expectsHeartRate(workout)) return null;
  return (
    <Banner
      icon="speedometer"
      color="primaryText"
      message="You’ll rate your effort when you finish, to get your points and calories."
    />
  );
}
