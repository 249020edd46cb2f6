import type { TextFieldProps } from '@/components/ui/TextField';

export const EMAIL_FIELD: TextFieldProps = {
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const CODE_FIELD: TextFieldProps = {
  label: 'Code',
  placeholder: '6 digits',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
};

export const PASSWORD_FIELD: TextFieldProps = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const NEW_PASSWORD_FIELD: TextFieldProps = {
  ...PASSWORD_FIELD,
  label: 'New password',
  hint: 'At least 8 characters.',
  autoComplete: 'new-password',
};
