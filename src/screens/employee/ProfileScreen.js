import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import ScreenLinks from '../../components/common/ScreenLinks.js';
import JobDetails from '../../components/profile/JobDetails.js';
import ProfileHeader from '../../components/profile/ProfileHeader.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { syncProfile } from '../../store/session/session.thunks.js';

export default function ProfileScreen() {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    return (
        <ScreenLayout header={<ProfileHeader />} onRefresh={() => dispatch(syncProfile())}>
            <ScreenLinks routeNames={['Documents', 'TimeHistory', 'Leave', 'Settings']} />
            <SectionHeader title={t('profile.job.title')} />
            <JobDetails />
        </ScreenLayout>
    );
}
