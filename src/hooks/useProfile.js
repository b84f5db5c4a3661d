import { createContext, useContext } from 'react';

// A context, not a selector: signed-in screens unmount before they could see an empty profile.
export const ProfileContext = createContext(null);

/** Returns the reply of GET /me ({account, employee, company, teams}) plus isManager. */
export function useProfile() {
    const profile = useContext(ProfileContext);
    return { ...profile, isManager: profile.employee?.role === 'manager' };
}
