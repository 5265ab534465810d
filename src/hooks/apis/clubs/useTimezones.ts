import { useQuery } from '@tanstack/react-query';

import { listTimezones } from '@/api/generated/clubs';

export function useTimezones() {
  return useQuery({ queryKey: ['timezones'], queryFn: () => listTimezones(), staleTime: 'static' });
}
