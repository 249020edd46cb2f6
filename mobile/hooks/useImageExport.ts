import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from './useRuntime';

/** Returns a mutation that captures the view of `viewRef` and passes the image to `exportImage`. */
export function useImageExport(
  viewRef: RefObject<View | null>,
  exportImage: (imageUri: string) => Promise<void> | void,
): UseMutationResult<void, Error, void> {
  const { imageSharing } = useServices();
  return useMutation({
    mutationFn: async () => exportImage(await imageSharing.captureView(viewRef)),
  });
}
