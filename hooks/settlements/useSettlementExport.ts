import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { createSettlementFile } from '@/services/createSettlementFile';

interface ExportRequest {
  period: string;
  destination: 'share' | 'save';
}

/** The mutation's data is `true` once a file is saved. Unmounting cancels a running export. */
export function useSettlementExport() {
  const { backend, fileSharer } = useServices();
  const { userId } = useSession();
  const { translate } = useTranslation();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportPeriod({ period, destination }: ExportRequest): Promise<boolean> {
    controllerRef.current = new AbortController();
    setFraction(0);
    const file = await createSettlementFile(backend.settlementsRepository, {
      sellerId: userId,
      period,
      getLabel: (label) => translate(`settlements.${label}`),
      onProgress: setFraction,
      signal: controllerRef.current.signal,
    });
    if (!file) return false;
    if (destination === 'save' && fileSharer.saveFile) return fileSharer.saveFile(file);
    await fileSharer.shareFile(file);
    return false;
  }

  return { mutation: useMutation({ mutationFn: exportPeriod }), fraction };
}
