import { useQuery } from '@tanstack/react-query';

import type { BoardScan } from '../../../database/boardScans';
import { useServices } from '../../../state/services';

/** Returns an image source for `photo`, or `undefined` while the file is read or if it is missing. */
export function usePhotoSource({ path }: BoardScan['photo']): { uri: string } | undefined {
  const { files } = useServices();

  return useQuery({
    queryKey: ['photo', path],
    queryFn: async () => ({ uri: `data:image/jpeg;base64,${await files.readBase64(path)}` }),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  }).data;
}
