import { addDays } from 'date-fns/addDays';

import { getShareId } from '../../functions/shared/roles.js';
import { createShare } from '../../functions/src/support/createShare.js';
import { resolveShareTerms } from '../../functions/src/support/shareTerms.js';
import { getWeekStartDate } from '../../src/domain/progress/weeks.js';
import { toCalendarDate } from '../../src/utils/calendarDate.js';

const WEIGHING_INTERVAL_DAYS = 15;

function getShareTerms({ role, visibleDayCount, remainingDayCount }, nowMillis) {
    return resolveShareTerms({
        role,
        hideBefore: visibleDayCount && toCalendarDate(addDays(nowMillis, -visibleDayCount)),
        expiresOn: remainingDayCount && toCalendarDate(addDays(nowMillis, remainingDayCount)),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
}

/** Adds a demo dog with its sessions, weights, workout and shares. Returns it with its `sessions`, newest first. */
export function addDog(writer, { demoDog, history, logins, treadmillId, nowMillis }) {
    const owner = logins[demoDog.ownerLogin];
    const dog = writer.addRecord('dog', 'dogs', {
        ...demoDog.fields,
        ownerId: owner.userId,
        weeklyGoalM: demoDog.goals.at(-1).goalM,
        weeklyGoalHistory: demoDog.goals.map(({ weeksAgo, goalM }) => ({
            weekStartDate: getWeekStartDate(addDays(nowMillis, -7 * weeksAgo).getTime()),
            goalM,
        })),
    });
    const dogPath = `dogs/${dog.id}`;

    const sessions = history.map((session) =>
        writer.addRecord('session', `${dogPath}/sessions`, {
            ...session,
            dogId: dog.id,
            treadmillId,
            recordedBy: owner.userId,
            recordedByEmail: owner.email,
        }),
    );

    const authorship = { dogId: dog.id, createdBy: owner.userId };
    demoDog.weightsKg.toReversed().forEach((kg, index) => {
        const date = toCalendarDate(addDays(nowMillis, -3 - index * WEIGHING_INTERVAL_DAYS));
        writer.addRecord('weightEntry', `${dogPath}/weightEntries`, { ...authorship, date, kg });
    });
    if (demoDog.workout) {
        writer.addRecord('dogWorkout', `${dogPath}/workouts`, { ...authorship, ...demoDog.workout });
    }

    for (const share of demoDog.shares) {
        const { userId, email } = logins[share.login];
        writer.addDocument(
            `shares/${getShareId(dog.id, userId)}`,
            createShare({
                ...getShareTerms(share, nowMillis),
                dogId: dog.id,
                dogName: dog.name,
                userId,
                invitedEmail: email,
                ownerId: owner.userId,
                ownerEmail: owner.email,
            }),
        );
    }
    return { ...dog, sessions: sessions.toReversed() };
}
