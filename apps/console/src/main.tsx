import '@mantine/core/styles.css';
import '@mantine/dates/styles.css';
import '@mantine/dropzone/styles.css';
import '@mantine/notifications/styles.css';
import './ui/theme.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app';
import { createRouter } from './navigation/router';
import { createSessionManager } from './session/session-manager';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with the id "root"');

const sessionManager = createSessionManager(import.meta.env.VITE_API_URL ?? location.origin);
createRoot(container).render(
  <StrictMode>
    <App sessionManager={sessionManager} router={createRouter()} />
  </StrictMode>,
);
