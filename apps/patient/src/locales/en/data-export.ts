export const dataExport = {
  title: 'Download my data',
  intro:
    "Get one file with what you can see of {{name}}'s record. Anyone who has the file can read it, so keep it somewhere private.",
  download: 'Download the file',
  needsNetwork: "Connect to download. The file comes from the office's system.",
  starting: 'Downloading',
  progress: 'Downloading: {{megabyteCount}} MB so far',
  keepOpen: 'Keep this screen open until it finishes.',
  stop: 'Stop',
  stopped: 'The download was stopped, and nothing was saved.',
  doneTitle: "{{name}}'s data was downloaded",
  done: {
    download: "Look for health-record.json in your browser's downloads.",
    shareSheet: "If you didn't choose where to save the file, download it again.",
  },
  contentsTitle: 'What the file holds',
  contents: {
    details: 'Contact and insurance details',
    appointments: 'Appointments and requests',
    messages: 'Messages',
    documents: 'Documents, with their PDFs',
    card: 'The discount card',
  },
  format:
    "The file is in FHIR R4, a standard format for health apps and doctors' systems. It is not the full medical record: ask the office for that.",
} as const;
