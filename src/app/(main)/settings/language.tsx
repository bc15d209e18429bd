import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useDeviceLanguage, useLanguage } from '@/hooks/useLanguage';
import { type Language, LANGUAGES } from '@/i18n';
import { playSelectionHaptic } from '@/services/haptics';
import { usePreferencesStore } from '@/stores/preferencesStore';

function selectLanguage(language: Language | null): void {
  playSelectionHaptic();
  usePreferencesStore.setState({ language });
}

export default function LanguageScreen() {
  const { t } = useTranslation();
  const preferredLanguage = usePreferencesStore((state) => state.language);
  const currentLanguage = useLanguage();
  const deviceLanguage = useDeviceLanguage();
  return (
    <Screen header={<TopBar title={t('profile.language.title')} />}>
      <ScreenScroll>
        <ListGroup>
          <ListRow
            label={t('profile.language.system')}
            caption={t(`profile.language.${deviceLanguage}Caption`)}
            selected={preferredLanguage === null}
            onPress={() => selectLanguage(null)}
          />
          {LANGUAGES.map((language) => (
            <ListRow
              key={language}
              label={t(`profile.language.${language}`)}
              caption={language === currentLanguage ? undefined : t(`profile.language.${language}Caption`)}
              selected={preferredLanguage === language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ListGroup>
        <Notice message={t('profile.language.note')} />
      </ScreenScroll>
    </Screen>
  );
}
