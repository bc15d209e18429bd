import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NameSheet } from '@/components/ui/NameSheet';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/profile';
import { useUpdateProfile } from '@/hooks/useUser';
import type { ProfileUpdate } from '@/types/api';

export function IdentityCard({ profile, email }: { profile: ProfileUpdate; email: string }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar name={profile.displayName} />}
          label={profile.displayName}
          caption={email}
          onPress={() => setIsRenaming(true)}
        />
      </ListGroup>
      {isRenaming && (
        <NameSheet
          title={t('profile.yourName')}
          initialName={profile.displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          onSubmit={(displayName) => updateProfile.mutateAsync({ ...profile, displayName })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
