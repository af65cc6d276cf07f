import type * as english from '../en/data-export';
import type { Translation } from '../translation';

export const dataExport: Translation<typeof english.dataExport> = {
  title: 'Descargar mis datos',
  intro:
    'Obtenga un archivo con lo que usted puede ver del expediente de {{name}}. Cualquiera que tenga el archivo puede leerlo, así que guárdelo en un lugar privado.',
  download: 'Descargar el archivo',
  needsNetwork: 'Conéctese para descargar. El archivo viene del sistema del consultorio.',
  starting: 'Descargando',
  progress: 'Descargando: {{megabyteCount}} MB hasta ahora',
  keepOpen: 'Deje esta pantalla abierta hasta que termine.',
  stop: 'Detener',
  stopped: 'La descarga se detuvo y no se guardó nada.',
  doneTitle: 'Se descargaron los datos de {{name}}',
  done: {
    download: 'Busque health-record.json en las descargas de su navegador.',
    shareSheet: 'Si no eligió dónde guardar el archivo, descárguelo de nuevo.',
  },
  contentsTitle: 'Qué contiene el archivo',
  contents: {
    details: 'Datos de contacto y del seguro',
    appointments: 'Citas y solicitudes',
    messages: 'Mensajes',
    documents: 'Documentos, con sus PDF',
    card: 'La tarjeta de descuento',
  },
  format:
    'El archivo está en FHIR R4, un formato estándar para apps de salud y sistemas médicos. No es el expediente médico completo: pídalo en el consultorio.',
};
