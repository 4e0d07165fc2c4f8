import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import type { Proof } from '../../../../core/contracts/accounts';
import {
  companyExportApi,
  EXPORT_LINK_MINUTES,
} from '../../../../core/contracts/companyExport';
import { useService } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { CONNECTION } from '../../../shared/infrastructure/http/connection';
import { useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

interface CompanyExportViewModel {
  isReady: boolean;
  confirm(proof: Proof): Promise<void>;
  /** A press of its own, since browsers block a tab that opens after a wait. */
  download(): Promise<void>;
}

export function useCompanyExport(): CompanyExportViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const connection = useService(CONNECTION);
  const create = useWrite(companyExportApi.create);
  const [path, setPath] = useState<string | null>(null);

  useEffect(() => {
    const expiry = setTimeout(
      () => setPath(null),
      EXPORT_LINK_MINUTES * 60_000,
    );
    return () => clearTimeout(expiry);
  }, [path]);

  return {
    isReady: path !== null,
    confirm: async proof => setPath((await create(proof)).path),
    async download() {
      setPath(null);
      await Linking.openURL(connection.serverUrl() + path);
      toast(t('companyExport.started'));
    },
  };
}
