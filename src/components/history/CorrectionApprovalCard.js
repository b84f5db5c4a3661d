import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import CorrectionCard from './CorrectionCard.js';

/** A correction request in the Approvals list. Its header opens the details. */
function CorrectionApprovalCard({ correction }) {
    const navigation = useNavigation();
    return (
        <CorrectionCard
            correction={correction}
            onHeaderPress={() => navigation.navigate('CorrectionDetail', { id: correction.id })}
        />
    );
}

export default memo(CorrectionApprovalCard);
