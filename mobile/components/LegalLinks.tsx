import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { getAppConfig } from '@/constants/appConfig';

import { Button } from './ui/Button';
import { Text } from './ui/Text';

/** Links to the terms and the privacy policy that the build configures, if any. */
export function LegalLinks({ introduction }: { introduction?: string }): ReactNode {
  const { termsUrl, privacyPolicyUrl } = getAppConfig();
  if (termsUrl === undefined && privacyPolicyUrl === undefined) return null;
  return (
    <View className="items-center">
      {introduction !== undefined && (
        <Text variant="label" color="muted">
          {introduction}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center">
        {termsUrl !== undefined && (
          <Button
            variant="link"
            size="small"
            label="Terms of use"
            onPress={() => Linking.openURL(termsUrl)}
          />
        )}
        {privacyPolicyUrl !== undefined && (
          <Button
            variant="link"
            size="small"
            label="Privacy policy"
            onPress={() => Linking.openURL(privacyPolicyUrl)}
          />
        )}
      </View>
    </View>
  );
}
