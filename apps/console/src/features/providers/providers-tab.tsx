import { Badge, Button } from '@mantine/core';
import type { StaffProvider } from '@portal/domain';
import { QueryContent } from '../../layout/query-content';
import { EmptyState } from '../../ui/content-states';
import { type Column, DataTable } from '../../ui/data-table';
import { openDialog } from '../../ui/dialogs';
import { TabHeader } from '../../ui/tab-header';
import { EditProviderForm, NewProviderForm } from './provider-forms';
import { useProviders } from './queries';

function renderStatus({ active, subscribed, subscriptionEnabled }: StaffProvider) {
  if (!active) return <Badge color="gray">Inactive</Badge>;
  if (subscribed) return <Badge color="green">Subscribed</Badge>;
  return <Badge color="yellow">{subscriptionEnabled ? 'License lapsed' : 'Not subscribed'}</Badge>;
}

const COLUMNS: Column<StaffProvider>[] = [
  { header: 'Name', renderCell: ({ name }) => <strong>{name}</strong> },
  { header: 'Specialty', renderCell: ({ specialty }) => specialty },
  { header: 'Status', renderCell: renderStatus },
  {
    header: 'Actions',
    isHeaderHidden: true,
    width: 100,
    renderCell: (provider) => (
      <Button
        variant="outline"
        aria-label={`Edit ${provider.name}`}
        onClick={() => openDialog('Edit provider', <EditProviderForm provider={provider} />)}
      >
        Edit
      </Button>
    ),
  },
];

export function ProvidersTab() {
  const query = useProviders();
  return (
    <>
      <TabHeader
        description="Patients find active providers in the app’s directory."
        actionLabel="Add a provider"
        form={<NewProviderForm />}
      />
      <QueryContent query={query}>
        {(providers) =>
          providers.length > 0 ? (
            <DataTable label="Providers" columns={COLUMNS} items={providers} />
          ) : (
            <EmptyState title="No providers yet" hint="Add one to start booking visits." />
          )
        }
      </QueryContent>
    </>
  );
}
