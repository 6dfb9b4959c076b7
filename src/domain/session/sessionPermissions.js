import { hasPermission } from '../../../functions/shared/roles.js';

/** `canEdit` covers the note and deletion. `canCorrect` covers moving, trimming and rescaling. */
export function getSessionPermissions(session, role, userId) {
    const isRecorder = session.recordedBy === userId && hasPermission(role, 'record');
    return {
        canEdit: isRecorder || hasPermission(role, 'edit'),
        canCorrect: isRecorder && !session.competitionRunId,
    };
}
