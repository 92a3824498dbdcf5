import {LIMITS} from '@ayar/core/limits';

import {useApiPages} from '@/api/queries';

export const useTeam = () => useApiPages('listStaff', {query: {limit: LIMITS.page.max}});
