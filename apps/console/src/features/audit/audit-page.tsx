import { Button } from '@mantine/core';
import { useState } from 'react';
import { DownloadButton } from '../../layout/download-button';
import { PagedContent } from '../../layout/paged-content';
import { Page } from '../../ui/page';
import { AuditFilters, type AuditFilterValues } from './audit-filters';
import { AuditTable } from './audit-table';
import { downloadAuditEvents, useAuditEvents } from './queries';

export function AuditPage() {
  const [values, setValues] = useState<AuditFilterValues>({});
  const updateValues = (changedValues: AuditFilterValues) =>
    setValues({ ...values, ...changedValues });
  const { patient, actor, category, from, to } = values;
  const filter = { patientId: patient?.id, actorId: actor?.value, category, from, to };
  const query = useAuditEvents(filter);

  const actions = (
    <>
      <Button variant="subtle" onClick={() => setValues({})}>
        Clear filters
      </Button>
      <DownloadButton
        label="Export CSV"
        downloadFile={(session) => downloadAuditEvents(session, filter)}
      />
    </>
  );
  return (
    <Page title="Audit trail" actions={actions}>
      <AuditFilters values={values} onChange={updateValues} />
      <PagedContent
        query={query}
        empty={{ title: 'No events match', hint: 'Clear the filters or choose other dates.' }}
      >
        {(events) => (
          <AuditTable
            events={events}
            onSelectActor={(selected) => updateValues({ actor: selected })}
          />
        )}
      </PagedContent>
    </Page>
  );
}
