import { useDisclosure } from './useDisclosure';

type MutationState = { isPending: boolean; error: unknown; reset: () => void };

/** The state of a `ConfirmSheet` that runs `mutation`. Spread `sheetProps` on the sheet. */
export function useConfirmation(mutation: MutationState) {
  const sheet = useDisclosure();

  function openWithoutError() {
    if (mutation.error) mutation.reset();
    sheet.open();
  }

  return {
    open: openWithoutError,
    close: sheet.close,
    sheetProps: {
      visible: sheet.isOpen,
      loading: mutation.isPending,
      error: mutation.error,
      onClose: sheet.close,
    },
  };
}
