import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import type { Circumstances } from '../../services/eclipse';
import type { ButtonAction } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function NotVisibleNotice({
  circumstances,
  action,
}: {
  circumstances: Circumstances;
  action?: ButtonAction;
}) {
  const { t } = useTranslation();
  const reason = circumstances.isSunUpAtMax ? 'outsideShadow' : 'night';
  return (
    <Notice
      tone="info"
      icon={EyeOff}
      title={t('eclipse.notVisible.title')}
      body={t(`eclipse.notVisible.${reason}`)}
      action={action}
    />
  );
}
