import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { INFO_TOPICS, type InfoTopic } from './infoTopics';

interface InfoButtonProps {
  topic: InfoTopic;
  variant?: 'plain' | 'hero';
}

/** Opens the explanation of a figure. Negative margins keep its touch target out of the layout. */
export function InfoButton({ topic, variant = 'plain' }: InfoButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, paragraphs } = INFO_TOPICS[topic];
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={`About: ${title}`}
        variant={variant}
        className="-m-2.5"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Sheet>
    </>
  );
}
