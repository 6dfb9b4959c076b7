import { useMemo } from 'react';

import { createHistoryPager } from '../services/progress/createHistoryPager.js';
import { useSessionQuery } from './useSessionQuery.js';

/** Returns `{ status, sessions, totalCount, loadMore, retry }` for `dogs`, in one week if `weekStartDate` is given. */
export function useSessionHistory(dogs, weekStartDate) {
    // A string, so that an edit to a dog does not restart the paging.
    const dogIdsJson = JSON.stringify(dogs.map((dog) => dog.id).sort());
    const pager = useMemo(
        () => createHistoryPager({ dogIds: JSON.parse(dogIdsJson), weekStartDate }),
        [dogIdsJson, weekStartDate],
    );
    const { status, data, retry } = useSessionQuery(dogs.length === 1 ? dogs[0].id : null, pager.loadHistory);

    function loadMore() {
        if (data && data.sessions.length < data.totalCount) {
            pager.requestNextPage();
            retry();
        }
    }

    return { status, sessions: data?.sessions, totalCount: data?.totalCount, loadMore, retry };
}
