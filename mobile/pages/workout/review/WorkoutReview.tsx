import type { Timeline } from '@exerta/domain/schemas/timeline';
import { isEstimated } from '@exerta/domain/workout/timeline';
import { useMemo, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { QueryContent } from '@/components/ui/QueryContent';
import { StatGrid } from '@/components/ui/Stat';
import type { QueryState } from '@/hooks/queryState';
import { useUser } from '@/hooks/useUser';

import { EstimateCard } from './EstimateCard';
import { LapsCard, SplitsCard } from './IntervalCards';
import { TimelineCard } from './TimelineCard';
import { TargetCard, ZonesCard } from './TimeShareCards';
import { WorkoutHeading } from './WorkoutHeading';
import { buildWorkoutStats, type ReviewedWorkout } from '../workoutStats';

export const REVIEW_SKELETON_HEIGHTS = [44, 144, 420];

const HEADLINE_STAT_COUNT = 6;

/** More figures would push the chart off the screen, so all but the headline ones follow it. */
const MAX_LEADING_STAT_COUNT = 9;

interface WorkoutReviewProps {
  workout: ReviewedWorkout;
  timelineQuery: QueryState<Timeline>;
}

/** The cards that the user's own review and another user's have in common. */
export function WorkoutReview({ workout, timelineQuery }: WorkoutReviewProps): ReactNode {
  const { units } = useUser();
  const timeline = timelineQuery.data;
  const format = useMemo(() => ({ type: workout.type, units }), [workout.type, units]);
  const stats = useMemo(
    () =>
      Object.values(buildWorkoutStats(workout, units, timeline?.samples)).filter(
        (stat) => stat !== null,
      ),
    [workout, units, timeline],
  );
  const hasDetails = stats.length > MAX_LEADING_STAT_COUNT;

  return (
    <>
      <WorkoutHeading workout={workout} />
      <Card>
        <StatGrid stats={hasDetails ? stats.slice(0, HEADLINE_STAT_COUNT) : stats} />
      </Card>
      {isEstimated(workout) && <EstimateCard workout={workout} />}
      {workout.source !== 'manual' && (
        <QueryContent query={timelineQuery} skeletonHeights={[workout.indoor ? 280 : 460]}>
          {(data) => <TimelineCard timeline={data} format={format} />}
        </QueryContent>
      )}
      {timeline && !isEstimated(workout) && <TargetCard timeline={timeline} />}
      <ZonesCard zoneSec={workout.zoneSec} />
      {hasDetails && (
        <Card title="Details">
          <StatGrid stats={stats.slice(HEADLINE_STAT_COUNT)} />
        </Card>
      )}
      {timeline && <LapsCard timeline={timeline} format={format} />}
      {timeline && <SplitsCard timeline={timeline} format={format} />}
    </>
  );
}
