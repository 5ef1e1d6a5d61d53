import {useSelector} from 'react-redux';
import {selectSession} from '../store/sessionSlice';

/** Returns `{user, token, isSignedIn, isAdmin}`. A visitor's `user` is null. */
export const useSession = () => useSelector(selectSession);
