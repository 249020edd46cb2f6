import type { TextFieldProps } from '@/components/ui/TextField';

export const NAME_FIELD: TextFieldProps = {
  label: 'Name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const SEX_OPTIONS = [
  { value: 'female', label: 'Female', icon: 'female' },
  { value: 'male', label: 'Male', icon: 'male' },
  { value: 'unspecified', label: 'Prefer not to say', icon: 'person' },
] as const;

export const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export const UNIT_NAMES = { metric: 'kilometers and kilograms', imperial: 'miles and pounds' };
