/** Groups competitions by status. Drafts are ordered soonest first, and the others newest first. */
export function groupCompetitions(competitions) {
    const oldestFirst = [...competitions].sort((first, second) => first.date.localeCompare(second.date));
    const selectByStatus = (status) => oldestFirst.filter((competition) => competition.status === status);
    return {
        running: selectByStatus('running').reverse(),
        draft: selectByStatus('draft'),
        done: selectByStatus('done').reverse(),
    };
}
