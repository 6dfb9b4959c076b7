import { useFormatter } from '../../context/FormatterContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTakeoverConfirmation } from '../../hooks/useTakeoverConfirmation.js';
import { formatCount } from '../../utils/formatCount.js';
import Banner from '../ui/Banner.jsx';

function describeLock({ competition, isHeldByOwnAccount, lostAt, withheldRunCount }, formatter, isOnline) {
    const holderText = isHeldByOwnAccount ? 'Another phone on your account' : 'Another organizer’s phone';
    if (competition.status === 'done' && withheldRunCount === 0) {
        return `${holderText} finished this competition. Take over to reopen it.`;
    }
    const sentences = [
        lostAt === null
            ? `${holderText} is running this competition.`
            : `${holderText} took over on ${formatter.formatShortDate(lostAt)} at ${formatter.formatTime(lostAt)}.`,
        isOnline ? 'Its results appear here live.' : 'Its results appear here when you’re back online.',
        withheldRunCount > 0 &&
            `${formatCount(withheldRunCount, 'run')} recorded here since then will count only if you take over again.`,
    ];
    return sentences.filter(Boolean).join(' ');
}

/** Says why this phone cannot change the event, and offers to take over. Renders nothing on the holder. */
export default function ReadOnlyBanner({ event }) {
    const { competitions } = useServices();
    const formatter = useFormatter();
    const isOnline = useIsOnline();
    const { showToast } = useToast();
    const confirmTakeover = useTakeoverConfirmation();

    const [takeOver, isBusy] = useAction(async () => {
        if (await confirmTakeover()) {
            await competitions.takeLockById(event.competition.id);
            showToast({ message: 'This phone now runs the competition.', tone: 'success' });
        }
    });

    if (event.isHolder) {
        return null;
    }
    return (
        <Banner
            icon="lock-closed"
            title="Read-only on this phone"
            message={describeLock(event, formatter, isOnline)}
            actionLabel={isBusy ? 'Taking over…' : 'Take over on this phone'}
            onAction={takeOver}
        />
    );
}
