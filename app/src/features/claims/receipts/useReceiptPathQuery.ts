import { buildFilePath } from '@tandem/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDownloadFile } from '../../../query/useDownloadQuery';
import type { Receipt } from './Receipt';

/** The data is the receipt's path on the phone, after a download when only the server holds it. */
export function useReceiptPathQuery({ storageKey, path }: Receipt): UseQueryResult<string> {
  const downloadFile = useDownloadFile();
  return useQuery({
    queryKey: ['receipt', storageKey, path],
    queryFn: () => downloadFile(buildFilePath(storageKey), storageKey.replaceAll('/', '-')),
    initialData: path ?? undefined,
    staleTime: Infinity,
  });
}
