import { useFormatter } from '../../context/FormatterContext.jsx';
import { useDogShare } from '../../hooks/useDogShare.js';
import Banner from '../ui/Banner.jsx';

/** Tells a member the limits of their access. Renders nothing when it has none. */
export default function ShareScopeBanner({ dog }) {
    const { formatDate } = useFormatter();
    const share = useDogShare(dog);
    const limits = [
        share?.hideBeforeAt && `You can see sessions from ${formatDate(share.hideBeforeAt)} on.`,
        share?.expiresOn && `Your access lasts through ${formatDate(share.expiresOn)}.`,
    ].filter(Boolean);

    return limits.length > 0 ? <Banner icon="eye" tone="primary" message={limits.join(' ')} /> : null;
}
