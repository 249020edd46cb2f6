import { getYear } from '@exerta/domain/localDate';
import {
  buildProfileFormValues,
  createProfileFormSchema,
  previewProfile,
  type ProfileFormValues,
  type ProfilePreview,
  type ProfileUpdate,
} from '@exerta/domain/profileForm';
import type { Units } from '@exerta/domain/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useToday } from '@/hooks/useClock';
import { useSignedInUser } from '@/hooks/useUser';

export interface ProfileForm {
  form: UseFormReturn<ProfileFormValues, unknown, ProfileUpdate>;
  preview: ProfilePreview;
}

/** Returns a form for the signed-in user's profile, whose weight is typed in `units`. */
export function useProfileForm(units: Units): ProfileForm {
  const user = useSignedInUser();
  const currentYear = getYear(useToday());
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(currentYear, units, user.weightKg)),
    defaultValues: buildProfileFormValues(user, units),
    mode: 'onTouched',
  });
  return { form, preview: previewProfile(useWatch({ control: form.control }), currentYear) };
}
