import type { InsightDetail } from '@exerta/domain/schemas/insight';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useImageExport } from '@/hooks/useImageExport';
import { useServices } from '@/hooks/useRuntime';

import { SummaryImage } from './SummaryImage';

/** Opens a preview of the week's summary image, with its share actions. */
export function ShareReportButton({ insight }: { insight: InsightDetail }): ReactNode {
  const navigation = useNavigation();
  const { imageSharing } = useServices();
  const { showError } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const imageRef = useRef<View>(null);
  const systemShare = useImageExport(imageRef, (imageUri) => imageSharing.shareImage(imageUri));
  const feedShare = useImageExport(imageRef, (imageUri) => {
    setIsOpen(false);
    navigation.navigate('Composer', { imageUri });
  });

  return (
    <>
      <IconButton icon="share-outline" label="Share this week" onPress={() => setIsOpen(true)} />
      <Sheet title="Share your week" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {/* Only the preview is rounded, because transparent corners turn black in a JPEG. */}
        <View className="overflow-hidden rounded-hero">
          <View ref={imageRef} collapsable={false}>
            <SummaryImage insight={insight} />
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="raised"
            label="Other apps"
            className="grow"
            isLoading={systemShare.isPending}
            onPress={() => systemShare.mutate(undefined, { onError: showError })}
          />
          <Button
            label="Share to feed"
            className="grow"
            isLoading={feedShare.isPending}
            onPress={() => feedShare.mutate(undefined, { onError: showError })}
          />
        </View>
      </Sheet>
    </>
  );
}
