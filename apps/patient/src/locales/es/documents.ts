import type * as english from '../en/documents';
import type { Translation } from '../translation';

export const documents: Translation<typeof english.documents> = {
  title: 'Documentos',
  detailTitle: 'Documento',
  unread: 'Sin leer',
  kind: { pdf: 'PDF', link: 'Página web', note: 'Nota' },
  emptyTitle: 'Aún no hay documentos',
  empty: 'Las cartas, instrucciones y lecturas del consultorio de {{name}} aparecerán aquí.',
  goneTitle: 'Este documento no está disponible',
  gone: 'Puede que el consultorio lo haya retirado.',
  seeAll: 'Ver todos los documentos',
  page: 'Página',
  pagePosition: 'Página {{pageNumber}} de {{pageCount}}',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  linkHelp: 'Esta página es de {{host}}. ¿No aparece?',
  openIn: { browser: 'Abrir en el navegador', tab: 'Abrir en otra pestaña' },
  failure: {
    damaged: {
      title: 'Este archivo está dañado',
      message: 'No podemos mostrarlo. Pida al consultorio que lo envíe de nuevo.',
    },
    passwordProtected: {
      title: 'Este archivo pide una contraseña',
      message: 'Pida al consultorio una copia sin contraseña.',
    },
    viewerFailed: {
      title: 'No pudimos mostrar este archivo',
      message: 'Intente de nuevo. Si sigue pasando, el consultorio puede darle una copia.',
    },
    linkFailed: {
      title: 'No pudimos abrir esta página',
      message:
        'Revise su conexión e intente de nuevo. También puede que la página haya cambiado de dirección.',
    },
  },
};
