import { Text } from '@exerta/mobile/components/ui/Text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { speechStore } from '../standIns/recording/simulatedSpeech';

export function SpokenPrompts(): ReactNode {
  const { prompts } = useStore(speechStore);
  return (
    <View className="gap-1">
      <Text weight="semibold">
        Spoken prompts: {prompts.length === 0 ? 'none yet' : 'newest first'}
      </Text>
      <View role="list" aria-label="Spoken prompts" className="gap-1">
        {prompts.map((prompt, index) => (
          <Text key={index} role="listitem" variant="label" color="muted">
            {prompt}
          </Text>
        ))}
      </View>
    </View>
  );
}
