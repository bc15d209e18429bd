import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetWarning } from '@/components/plants/PetWarning';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Picture } from '@/components/ui/Picture';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { roomPictures } from '@/config/pictures';
import { type AirKitDetails, getQuantity } from '@/domain/airKits';
import { useAirKitActions, useAirKits } from '@/hooks/useAirKits';
import { playSuccessHaptic } from '@/services/haptics';
import { showFailure, showToast } from '@/services/toast';
import type { AirKit, Plant } from '@/types/api';

import { AirKitFormSheet } from './AirKitFormSheet';
import { CreateAirKitButton } from './CreateAirKitButton';
import { describeAirKit } from './describeAirKit';

/** Adds one of the plant to a chosen kit or to a new one. A user without kits starts at the form. */
export function AddToAirKitSheet({ plant, onClose }: { plant: Plant; onClose: () => void }) {
  const { t } = useTranslation();
  const kitsQuery = useAirKits();
  const kits = kitsQuery.data;
  const { createAirKit, incrementPlant } = useAirKitActions();
  const [isCreating, setIsCreating] = useState(false);

  function showConfirmation(kitId: string, kitName: string) {
    showToast(t('airKits.added', { kitName }), {
      label: t('airKits.open'),
      onPress: () => router.navigate(`/air-kits/${kitId}`),
    });
  }

  function addToAirKit({ id, name }: AirKit) {
    onClose();
    incrementPlant(id, plant.id).then(() => {
      playSuccessHaptic();
      showConfirmation(id, name);
    }, showFailure);
  }

  async function addToNewAirKit(details: AirKitDetails) {
    // Keeps the form open between the first kit's creation and `onClose`.
    setIsCreating(true);
    const kitId = await createAirKit({ ...details, plantIds: [plant.id] });
    onClose();
    showConfirmation(kitId, details.name);
  }

  if (isCreating || kits?.length === 0) {
    return (
      <AirKitFormSheet
        title={t('airKits.form.createTitle')}
        submitLabel={t('airKits.form.createAndAdd')}
        onSubmit={addToNewAirKit}
        onClose={onClose}
      >
        <PetWarning plants={[plant]} />
      </AirKitFormSheet>
    );
  }

  return (
    <Sheet
      title={t('airKits.addToKit')}
      onClose={onClose}
      footer={<CreateAirKitButton kitCount={kits?.length ?? 0} onPress={() => setIsCreating(true)} />}
    >
      <PetWarning plants={[plant]} />
      {!kits && (
        <QueryFallback query={kitsQuery} skeleton={<SkeletonBlock className="h-32 rounded-card" />} />
      )}
      {kits && (
        <ListGroup>
          {kits.map((kit) => {
            const quantity = getQuantity(kit.items, plant.id);
            return (
              <ListRow
                key={kit.id}
                leading={
                  <Picture source={roomPictures[kit.room]} fit="room" className="h-12 w-12 rounded-picture" />
                }
                label={kit.name}
                caption={quantity > 0 ? t('airKits.quantityInKit', { quantity }) : describeAirKit(t, kit)}
                onPress={() => addToAirKit(kit)}
              />
            );
          })}
        </ListGroup>
      )}
    </Sheet>
  );
}
