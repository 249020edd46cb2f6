import {
  isOnboarded,
  type OnboardedUser,
  type User,
  type UserUpdate,
} from '@exerta/domain/schemas/account';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { fetchUser, updateUser, USER_KEY } from '@/api/account';

import { useAccount } from './useAccount';

/** Returns the signed-in user, whose profile may not be set up yet. */
export function useSignedInUser(): User {
  const { api, initialUser } = useAccount();
  return useQuery({
    queryKey: USER_KEY,
    queryFn: () => fetchUser(api),
    initialData: initialUser,
    // Many components read the user, so only the first mount after a launch fetches it.
    refetchOnMount: (query) => !query.isFetched(),
    // The session stores the user.
    meta: { isPersisted: false },
  }).data;
}

/** Returns the signed-in user, on the screens that follow profile setup. */
export function useUser(): OnboardedUser {
  const user = useSignedInUser();
  if (!isOnboarded(user)) throw new Error('useUser must be called after profile setup');
  return user;
}

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const { api, queryClient } = useAccount();
  return useMutation({
    // Updates run one at a time, so the last response holds all of them.
    scope: { id: 'user' },
    mutationFn: (update) => updateUser(api, update),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: USER_KEY });
      queryClient.setQueryData(USER_KEY, user);
      // The name, units and time zone appear in data that the server renders.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== USER_KEY[0],
      });
    },
  });
}
