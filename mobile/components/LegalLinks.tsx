import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { getAppConfig } from '@/constants/appConfig';

import { Button } from './ui/Button';
import { Text } from './ui/Text';
import { useToast } from './ui/Toast';

/** Links to the terms and the privacy policy that the build configures, if any. */
export function LegalLinks({ introduction }: { introduction?: string }): ReactNode {
  const { showError } = useToast();
  const { termsUrl, privacyPolicyUrl } = getAppConfig();
  const links = [
    { label: 'Terms of use', url: termsUrl },
    { label: 'Privacy policy', url: privacyPolicyUrl },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  if (links.length === 0) return null;
  return (
    <View className="items-center">
      {introduction !== undefined && (
        <Text variant="label" color="muted">
          {introduction}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center">
        {links.map(({ label, url }) => (
          <Button
            key={label}
            variant="link"
            size="small"
            label={label}
            onPress={() => Linking.openURL(url).catch(showError)}
          />
        ))}
      </View>
    </View>
  );
}
