import {listAuditEvents} from '../api/auditEvents';
import {usePagedQuery} from './usePagedQuery';

export const useAuditEvents = filter =>
  usePagedQuery({
    queryKey: ['auditEvents', filter],
    fetchPage: (client, cursor) => listAuditEvents(client, {...filter, cursor}),
    // Most audited actions send no refresh event for the log.
    staleTime: 0,
  });
