import { hasPermission } from '../../functions/shared/roles.js';
import { useDogs } from './useDogs.js';

/** Returns the dogs that the user may record sessions for. */
export function useRecordableDogs() {
    return useDogs().filter((dog) => hasPermission(dog.role, 'record'));
}
