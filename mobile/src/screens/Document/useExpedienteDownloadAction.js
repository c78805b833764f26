export function useExpedienteDownloadAction() {}
