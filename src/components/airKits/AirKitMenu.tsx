import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAirKitActions } from '@/hooks/useAirKits';
import type { AirKit } from '@/types/api';

import { AirKitFormSheet } from './AirKitFormSheet';

/** The ••• button and its sheets. `onDelete` is called once the user has confirmed. */
export function AirKitMenu({ kit, onDelete }: { kit: AirKit; onDelete: () => void }) {
  const { t } = useTranslation();
  const { updateAirKit } = useAirKitActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={kit.name}
          onClose={closeSheet}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.rename'),
              caption: t('airKits.renameCaption'),
              onPress: () => setOpenSheet('rename'),
            },
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              destructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <AirKitFormSheet
          title={t('airKits.form.renameTitle')}
          submitLabel={t('common.save')}
          initialDetails={{ name: kit.name, room: kit.room }}
          onSubmit={(details) => updateAirKit(kit.id, details).then(closeSheet)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('airKits.deleteTitle')}
          message={t('airKits.deleteMessage', { kitName: kit.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            closeSheet();
            onDelete();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
