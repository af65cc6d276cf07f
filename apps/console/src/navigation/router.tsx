import { createBrowserRouter, Navigate } from 'react-router';
import { Shell } from '../layout/shell';
import { LoadingState } from '../ui/content-states';
import { PAGES } from './pages';
import { RouteErrorPage } from './route-error-page';

export function createRouter() {
  const pageRoutes = PAGES.map(({ path, loadComponent }) => ({
    path: `${path}/*`,
    lazy: { Component: loadComponent },
    ErrorBoundary: RouteErrorPage,
  }));
  const redirect = <Navigate to={`/${PAGES[0]?.path ?? ''}`} replace />;
  return createBrowserRouter(
    [
      {
        Component: Shell,
        HydrateFallback: LoadingState,
        ErrorBoundary: RouteErrorPage,
        children: [
          ...pageRoutes,
          { index: true, element: redirect },
          { path: '*', element: redirect },
        ],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
