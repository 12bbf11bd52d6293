import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { useSession } from '../session/SessionContext';

/** Downloads an immutable file once. The data is its path in the app's private directory. */
export function useDownloadQuery(urlPath: string, fileName: string): UseQueryResult<string> {
  const { files } = useDevice();
  const { api, downloadDirectory } = useSession();
  const path = `${downloadDirectory}/${fileName}`;
  return useQuery({
    queryKey: ['download', path],
    queryFn: async () => {
      if (!(await files.exists(path))) {
        await api.downloadFile({ urlPath, path });
      }
      return path;
    },
    staleTime: Infinity,
  });
}
