import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PanelProps } from './PanelProps';

const PERMISSIONS = [
  { permission: 'camera', label: 'Camera' },
  { permission: 'photoLibrary', label: 'Photo library' },
  { permission: 'location', label: 'Location' },
] as const;

export function PermissionsSection({ phone, controls }: Omit<PanelProps, 'api'>): ReactElement {
  const { permissions } = useStore(phone);
  return (
    <section>
      <h2>Permissions</h2>
      {PERMISSIONS.map(({ permission, label }) => (
        <label key={permission}>
          {label}
          <input
            type="checkbox"
            checked={permissions[permission] === 'granted'}
            onChange={(event) => controls.setPermission(permission, event.target.checked ? 'granted' : 'denied')}
          />
        </label>
      ))}
    </section>
  );
}
