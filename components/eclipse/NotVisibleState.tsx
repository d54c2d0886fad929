import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import type { IconComponent } from '../ui/Icon';
import { useChoosePlaceAction } from './useChoosePlaceAction';

/** Fills a screen that has no content at a place without an eclipse. */
export function NotVisibleState({ icon, body }: { icon: IconComponent; body: string }) {
  const { t } = useTranslation();
  const action = useChoosePlaceAction();
  return (
    <EmptyState icon={icon} title={t('eclipse.notVisible.title')} body={body} action={action} />
  );
}
