import type { Person } from '@exerta/domain/schemas/people';
import type { ReactNode } from 'react';

import { followPerson, unfollowPerson } from '@/api/people';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmDialog';

import { useRelationshipChange } from './useRelationshipChange';

interface FollowButtonProps {
  person: Person;
  className?: string;
}

export function FollowButton({ person, className }: FollowButtonProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const follow = useRelationshipChange(followPerson);
  const unfollow = useRelationshipChange(unfollowPerson);
  const { id, displayName, isFollowed } = person;
  const label = isFollowed ? 'Following' : 'Follow';

  async function confirmUnfollow(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'person-remove-outline',
      title: `Unfollow ${displayName}?`,
      message: 'They’ll leave your feed and your friends leaderboard.',
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
    if (isConfirmed) unfollow.mutate(id);
  }

  return (
    <Button
      variant={isFollowed ? 'raised' : 'primary'}
      size="small"
      label={label}
      aria-label={`${label}: ${displayName}`}
      isLoading={follow.isPending || unfollow.isPending}
      onPress={isFollowed ? confirmUnfollow : () => follow.mutate(id)}
      className={className}
    />
  );
}
