import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens a session's Summary. */
export function useOpenSession() {
    const navigation = useNavigation();
    return ({ id, dogId, startedAt }) => navigation.navigate('SessionSummary', { dogId, sessionId: id, startedAt });
}
