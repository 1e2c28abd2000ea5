import { useMutation, useQuery } from '@tanstack/react-query';
import { exportFileName, exportMediaTypes, type TaxExport, TipReport } from '@tiptrack/core';

import { api } from '../../platform/api';
import { useLocale } from '../../platform/i18n';
import { shareFile } from '../../platform/share-file';

/** Across all of the person's jobs, so its key names no workplace. */
export function useTipReport(year: number) {
  return useQuery({
    queryKey: ['allJobs', 'tips', year],
    queryFn: () => api.get('/reports/tips', TipReport, { year }),
    meta: { topics: ['shifts', 'money', 'profile'] },
  });
}

export function useExport() {
  const locale = useLocale();
  return useMutation({
    async mutationFn(wanted: TaxExport) {
      const content = await api.file('/reports/export', { ...wanted, locale });
      await shareFile(exportFileName(wanted), exportMediaTypes[wanted.format], content);
    },
  });
}
