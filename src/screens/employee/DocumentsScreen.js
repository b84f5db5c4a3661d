import { groupDocumentsByCategory, groupPayslipsByYear } from '@noonbell/domain/documents.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/common/CardList.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import DocumentRow from '../../components/documents/DocumentRow.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import SegmentedControl from '../../components/ui/SegmentedControl.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { documentsApi } from '../../store/documents/documents.api.js';

const VIEWS = ['payslips', 'company'];

function buildItems(documents, view, t) {
    const isPayslips = view === 'payslips';
    const groups = isPayslips
        ? groupPayslipsByYear(documents)
        : groupDocumentsByCategory(documents);
    return groups.flatMap(group => [
        {
            id: group.key,
            sectionTitle: isPayslips ? group.key : t(`documents.categories.${group.key}`),
        },
        ...group.documents,
    ]);
}

const renderDocument = document => <DocumentRow document={document} />;

export default function DocumentsScreen() {
    const { t } = useTranslation();
    const [view, setView] = useState('payslips');
    const query = useCachedQuery(documentsApi.endpoints.listDocuments);
    const items = useMemo(() => buildItems(query.data ?? [], view, t), [query.data, view, t]);
    return (
        <ScreenLayout title={t('documents.title')} isScrollable={false}>
            <CardList
                query={query}
                items={items}
                renderItem={renderDocument}
                header={
                    <SegmentedControl
                        label={t('documents.title')}
                        options={VIEWS.map(value => ({
                            value,
                            label: t(`documents.views.${value}.label`),
                        }))}
                        value={view}
                        onChange={setView}
                    />
                }
                empty={
                    <EmptyMessage
                        icon={view === 'payslips' ? 'cash-multiple' : 'folder-outline'}
                        title={t(`documents.views.${view}.emptyTitle`)}
                        message={t(`documents.views.${view}.emptyMessage`)}
                    />
                }
            />
        </ScreenLayout>
    );
}
