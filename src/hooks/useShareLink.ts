import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/shared/helpers/toast';

/** Returns a function that shares `message` followed by a deep link to `path`. */
export function useShareLink() {
  const { linkSource, shareSheet } = useServices();
  return (message: string, path: string) =>
    shareSheet
      .shareText(`${message} ${linkSource.createUrl(path)}`)
      .catch(() => showErrorToast("Couldn't open the share sheet"));
}
