import { BlockedPeopleScreen } from '@/pages/community/people/BlockedPeopleScreen';
import { PersonScreen } from '@/pages/community/people/PersonScreen';

import { Stack } from '../stack';

export type PeopleParamList = {
  Person: { userId: string };
  BlockedPeople: undefined;
};

export const PEOPLE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Person" component={PersonScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
  </Stack.Group>
);
