import { Box, Card } from '@mantine/core';
import { mdiAccountGroupOutline } from '@mdi/js';
import { formatDateWithYear, getUkDate, type Account } from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { PageBody, PageFrame } from '../components/layout/PageFrame';
import { DataTable, type Column } from '../components/list/DataTable';
import { PagedContent } from '../components/list/PagedContent';
import { SearchField } from '../components/SearchField';
import { StateMessage } from '../components/StateMessage';
import { useServices } from '../context/ServicesContext';
import { useListState } from '../hooks/useListState';
import { useSubscription } from '../hooks/useSubscription';
import { observeAccounts } from '../services/patient.service';

const COLUMNS: Column<Account>[] = [
  { header: 'Name', renderCell: account => account.name },
  { header: 'Email', width: '30%', renderCell: account => account.email },
  { header: 'Phone', width: '17%', renderCell: account => account.phone },
  {
    header: 'Born',
    width: '15%',
    renderCell: account => formatDateWithYear(account.dateOfBirth),
  },
  {
    header: 'Patient since',
    width: '15%',
    renderCell: account => formatDateWithYear(getUkDate(account.createdAt)),
  },
];

export function PatientsPage(): ReactElement {
  const { firestore } = useServices();
  const { searchText, setSearchText, paging } = useListState();
  const result = useSubscription(
    useMemo(
      () => observeAccounts(firestore, searchText, paging.cursor),
      [firestore, searchText, paging.cursor],
    ),
  );

  return (
    <PageFrame
      title="Patients"
      subtitle="A to Z by first name"
      actions={
        <Box w={340}>
          <SearchField
            label="Search patients"
            placeholder="Name or email"
            searchText={searchText}
            onSearch={setSearchText}
          />
        </Box>
      }
    >
      <PageBody>
        <Card>
          <PagedContent
            result={result}
            paging={paging}
            subject="the patients"
            searchText={searchText}
            emptyState={
              <StateMessage
                iconPath={mdiAccountGroupOutline}
                title="No patients yet"
                description="Patients appear here after their first order on the website."
              />
            }
          >
            {accounts => (
              <DataTable
                label="Patients"
                columns={COLUMNS}
                rows={accounts}
                getRowId={account => account.userId}
                basePath="/patients"
              />
            )}
          </PagedContent>
        </Card>
      </PageBody>
    </PageFrame>
  );
}
