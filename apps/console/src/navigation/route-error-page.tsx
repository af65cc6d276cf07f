import { Button, Text } from '@mantine/core';
import { Page } from '../ui/page';

/** The usual cause is a chunk that failed to load, offline or after a deployment. */
export function RouteErrorPage() {
  return (
    <Page
      title="This page did not load"
      actions={<Button onClick={() => location.reload()}>Reload</Button>}
    >
      <Text>Check the connection, then reload. You will stay signed in.</Text>
    </Page>
  );
}
