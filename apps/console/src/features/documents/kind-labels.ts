export const KIND_LABELS = { pdf: 'PDF', link: 'Link', note: 'Note' };
