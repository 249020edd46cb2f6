import { TextInput } from 'react-native';

/** Picks the ISO 8601 instant that a test types into it. */
export function FakeDateTimePicker({ mode, onChange }) {
  return (
    <TextInput aria-label={`${mode} picker`} onChangeText={(text) => onChange(Date.parse(text))} />
  );
}
