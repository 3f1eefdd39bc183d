import { useGetPermissionsQuery, type Permissions } from '../tracking-api';

/** Undefined until first read. It is read again on resume and after each request, and never prompts. */
export function usePermissions(): Permissions | undefined {
  return useGetPermissionsQuery().data;
}
