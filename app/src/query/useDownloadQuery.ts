import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../device/DeviceContext';
import { useSession } from '../session/SessionContext';

/** Returns a function that downloads an immutable file once and resolves its path in the app's private directory. */
export function useDownloadFile(): (urlPath: string, fileName: string) => Promise<string> {
  const { files } = useDevice();
  const { api, downloadDirectory } = useSession();
  return async (urlPath, fileName) => {
    const path = `${downloadDirectory}/${fileName}`;
    if (!(await files.exists(path))) {
      await api.downloadFile({ urlPath, path });
    }
    return path;
  };
}

/** The data is the downloaded file's path. */
export function useDownloadQuery(urlPath: string, fileName: string): UseQueryResult<string> {
  const downloadFile = useDownloadFile();
  return useQuery({
    queryKey: ['download', fileName],
    queryFn: () => downloadFile(urlPath, fileName),
    staleTime: Infinity,
  });
}
