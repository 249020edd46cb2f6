import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';

import { useSignOutConfirmation } from '../useSignOutConfirmation';

interface SetupHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function SetupHeader({ stepIndex, stepCount, onBack }: SetupHeaderProps): ReactNode {
  const confirmSignOut = useSignOutConfirmation();
  return (
    <View className="flex-row items-center">
      {stepIndex === 0 ? (
        <Logo size={44} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        className="ml-4 flex-1 flex-row gap-1">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <Button
        variant="link"
        size="small"
        label="Sign out"
        onPress={confirmSignOut}
        className="-mr-4"
      />
    </View>
  );
}
