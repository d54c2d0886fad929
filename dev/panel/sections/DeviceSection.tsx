import { useStore } from 'zustand';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { deviceStore } from '../../standIns/device';
import { NETWORK_MODES, networkStore } from '../../standIns/network';
import { permissionStore, type PermissionName } from '../../standIns/permissions';
import { diskStore } from '../../standIns/store';
import { StoreChoice } from '../StoreChoice';

const PERMISSION_NAMES = Object.keys(permissionStore.getState()) as PermissionName[];

export default function DeviceSection() {
  const { lastRequest } = useStore(deviceStore);
  return (
    <>
      <Card title="Network">
        <StoreChoice store={networkStore} field="mode" values={NETWORK_MODES} />
      </Card>
      <Card title="Permissions">
        {PERMISSION_NAMES.map((name) => (
          <StoreChoice
            key={name}
            store={permissionStore}
            field={name}
            values={['undetermined', 'granted', 'denied']}
          />
        ))}
      </Card>
      <Card title="Storage">
        <StoreChoice store={diskStore} field="isFull" values={[false, true]} />
      </Card>
      {lastRequest && (
        <Card title={`Last system request: ${lastRequest.kind}`}>
          <Text selectable variant="caption">
            {lastRequest.content}
          </Text>
        </Card>
      )}
    </>
  );
}
