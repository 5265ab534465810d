import { useMutation } from '@tanstack/react-query';

import { deleteMe } from '@/api/generated/account';
import { showSuccessToast } from '@/shared/helpers/toast';
import { clearAccount } from '@/store/authThunks';
import { useAppDispatch } from '@/store/hooks';

export function useDeleteAccount() {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: () => deleteMe(),
    onSuccess: () => {
      showSuccessToast('Your account has been deleted');
      return dispatch(clearAccount());
    },
    meta: { errorToast: false, invalidate: false },
  });
}
