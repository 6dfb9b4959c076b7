const NOUNS_BY_TYPE = {
    user: 'units',
    treadmill: 'treadmill',
    workout: 'workout',
    dog: 'dog',
    photo: 'photo',
    weightEntry: 'weight',
    dogWorkout: 'workout',
    session: 'session',
    competition: 'competition',
    entrant: 'entrant',
    run: 'run',
};

const ADJECTIVES_BY_OPERATION = { create: 'New', edit: 'Edited', delete: 'Deleted' };

function describeChange({ writes }) {
    const [{ type, operation }] = writes;
    if (writes.length > 1) {
        return 'Corrected session';
    }
    if (type === 'user') {
        return 'Your units';
    }
    return type === 'session' && operation === 'edit'
        ? 'Session note'
        : `${ADJECTIVES_BY_OPERATION[operation]} ${NOUNS_BY_TYPE[type]}`;
}

/** Returns `{ title, subtitle }` for an outbox item. It needs no record, because the item may outlive its dog. */
export function describeOutboxItem(item, formatter, nowMillis) {
    const [{ subject, fields, parentName, updatedAt }] = item.writes;
    const time = subject.startedAt ?? updatedAt;
    const details = [
        subject.name ?? subject.nickname,
        parentName,
        fields?.distanceM !== undefined && formatter.distance.formatWithUnit(fields.distanceM),
        fields?.kg !== undefined && formatter.weight.formatWithUnit(fields.kg),
        `${formatter.formatRelativeDay(time, nowMillis)}, ${formatter.formatTime(time)}`,
    ];
    return { title: describeChange(item), subtitle: details.filter(Boolean).join(' · ') };
}

/** Returns `{ title, message }` for the reason why the items of one dog or competition, called `name`, failed. */
export function describeFailure(failureReason, name) {
    const subjectName = name ?? 'this dog or competition';
    return {
        'no-access': {
            title: 'Your access changed',
            message: `You no longer have permission to do this for ${subjectName}. Ask the owner for access, then retry.`,
        },
        deleted: {
            title: 'It was deleted',
            message: `The owner deleted ${subjectName} before this could upload. You can still export a copy.`,
        },
        locked: {
            title: 'Another phone took over',
            message: `Another phone is running ${subjectName}. Take over again on this phone and this will upload.`,
        },
        refused: {
            title: 'The server didn’t accept this',
            message: 'Check that this phone’s date and time are right and that the app is up to date, then retry.',
        },
    }[failureReason];
}
