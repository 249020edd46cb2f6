import type { ProfileFormValues } from '@exerta/domain/profileForm';
import type { ComponentType } from 'react';

import {
  BirthYearStep,
  MaxHrStep,
  NameStep,
  RestingHrStep,
  SexStep,
  WeightStep,
  ZonesStep,
  type StepContentProps,
} from './stepContents';

interface SetupStep {
  title: string;
  message: string;
  Content: ComponentType<StepContentProps>;
}

/** Each question's `field` must be valid before the next step opens. */
export const QUESTION_STEPS: (SetupStep & { field: keyof ProfileFormValues })[] = [
  {
    field: 'displayName',
    title: 'What’s your name?',
    message:
      'Friends find you by your name. Your other answers stay private, and make effort personal to you.',
    Content: NameStep,
  },
  {
    field: 'birthYear',
    title: 'When were you born?',
    message: 'Your age gives an estimate of your maximum heart rate.',
    Content: BirthYearStep,
  },
  {
    field: 'sex',
    title: 'What’s your sex?',
    message: 'It’s only used to work out calories.',
    Content: SexStep,
  },
  {
    field: 'weight',
    title: 'What do you weigh?',
    message: 'This is also for calories. A close guess is fine.',
    Content: WeightStep,
  },
  {
    field: 'restingHr',
    title: 'Resting heart rate',
    message: 'Your pulse just after waking up. If you don’t know it, keep 60 and change it later.',
    Content: RestingHrStep,
  },
  {
    field: 'maxHr',
    title: 'Maximum heart rate',
    message: 'Enter yours only if you’ve measured it. Otherwise, continue with the estimate.',
    Content: MaxHrStep,
  },
];

/** Follows the questions, and saves the profile. */
export const SUMMARY_STEP: SetupStep = {
  title: 'Your effort zones',
  message: 'Effort is 0 at rest and 100 at your maximum.',
  Content: ZonesStep,
};
