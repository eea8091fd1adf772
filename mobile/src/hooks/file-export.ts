import type { RouteDefinition, RouteInput } from '@hearthline/contracts/routes';
import { useAdapters } from '../context/environment';
import type { SharedFile } from '../device/file-sharing';
import { useApiMutation, type ApiMutation } from './api';

/** Calls a route that has `binaryResponseSchema`, and hands its file to the share sheet. */
export function useFileExport<Route extends RouteDefinition>(
  route: Route,
  file: Omit<SharedFile, 'bytes'>,
): ApiMutation<RouteInput<Route>> {
  const { fileSharing } = useAdapters();
  return useApiMutation(route, {
    onSuccess: (bytes) => fileSharing.shareFile({ ...file, bytes: bytes as SharedFile['bytes'] }),
  });
}
