import { Tabs } from '@mantine/core';
import { useNavigate, useParams } from 'react-router';
import { useStaff } from '../../session/staff-context';
import { EmptyState } from '../../ui/content-states';
import { Page } from '../../ui/page';
import { ProvidersTab } from '../providers/providers-tab';
import { KeysTab } from './keys-tab';
import { SettingsTab } from './settings-tab';
import { StaffTab } from './staff-tab';

const TABS = [
  { path: 'settings', label: 'Settings', Content: SettingsTab },
  { path: 'providers', label: 'Providers', Content: ProvidersTab },
  { path: 'staff', label: 'Staff', Content: StaffTab },
  { path: 'keys', label: 'Keys', Content: KeysTab },
] as const;

function PracticeTabs() {
  const navigate = useNavigate();
  const { '*': tabPath } = useParams();
  const activeTab = TABS.find(({ path }) => path === tabPath) ?? TABS[0];
  return (
    <Tabs
      value={activeTab.path}
      keepMounted={false}
      onChange={(path) => void navigate(`/practice/${path ?? ''}`)}
    >
      <Tabs.List mb="md">
        {TABS.map(({ path, label }) => (
          <Tabs.Tab key={path} value={path} fw={600}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {TABS.map(({ path, Content }) => (
        <Tabs.Panel key={path} value={path}>
          <Content />
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}

export function PracticePage() {
  const { role } = useStaff().profile;
  return (
    <Page title="Practice">
      {role === 'manager' ? (
        <PracticeTabs />
      ) : (
        <EmptyState title="For managers only" hint="Ask a manager to change these settings." />
      )}
    </Page>
  );
}
