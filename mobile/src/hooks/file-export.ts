import type { RouteDefinition, RouteInput } from '@hearthline/contracts/routes';
import { useAdapters } from '../context/environment';
import type { SharedFile } from '../device/file-sharing';
import { useApiMutation, type ApiMutation } from './api';

/** Calls a route that has `binaryResponseSchema`, and hands its file to the share sheet. */
export function useFileExport<Route extends RouteDefinition>(
  route: Route,
  file: Omit<SharedFile, 'bytes'>,
  onShared?: () => void,
): ApiMutation<RouteInput<Route>> {
  const { fileSharing } = useAdapters();
  return useApiMutation(route, {
    async onSuccess(bytes) {
      await fileSharing.shareFile({ ...file, bytes: bytes as SharedFile['bytes'] });
      onShared?.();
    },
  });
}
